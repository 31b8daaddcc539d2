import type { SharingAdapter } from '@bellpack/client/src/adapters/sharing';

/** Shows shared text in a prompt from which it can be copied, and downloads a shared file. */
export const browserSharing: SharingAdapter = {
  shareText: async (text) => void window.prompt('Share', text),
  async shareFile({ fileName, contentType, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
  },
};
