import type { SharedFile, SharingAdapter } from '@bellpack/client/src/adapters/sharing';

interface FakeSharing extends SharingAdapter {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text) => void sharedTexts.push(text),
    shareFile: async (file) => void sharedFiles.push(file),
  };
}
