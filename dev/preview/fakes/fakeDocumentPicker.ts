import type { DocumentPickerAdapter } from '@bellpack/client/src/adapters/documentPicker';

interface FakeDocumentPicker extends DocumentPickerAdapter {
  /** The files that the user picks. An empty list cancels. */
  selectedFiles: { name: string; bytes: Uint8Array }[];
  deletedCopyNames: string[];
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    selectedFiles: [],
    deletedCopyNames: [],
    async pickDocuments({ allowsMultiple }) {
      const files = allowsMultiple ? picker.selectedFiles : picker.selectedFiles.slice(0, 1);
      return files.map(({ name, bytes }) => ({
        name,
        sizeBytes: bytes.byteLength,
        readBytes: async () => bytes,
        deleteCopy: () => void picker.deletedCopyNames.push(name),
      }));
    },
  };
  return picker;
}
