import type { DocumentPickerAdapter } from '@bellpack/client/src/adapters/documentPicker';

export interface FakeDocumentPicker extends DocumentPickerAdapter {
  /** The files that the user picks. An empty list cancels. */
  selectedFiles: { name: string; bytes: Uint8Array }[];
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    selectedFiles: [],
    async pickDocuments({ allowsMultiple }) {
      const files = allowsMultiple ? picker.selectedFiles : picker.selectedFiles.slice(0, 1);
      return files.map(({ name, bytes }) => ({
        name,
        sizeBytes: bytes.byteLength,
        readBytes: async () => bytes,
      }));
    },
  };
  return picker;
}
