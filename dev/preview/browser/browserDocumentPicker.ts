import type { DocumentPickerAdapter, PickedDocument } from '@bellpack/client/src/adapters/documentPicker';

function convertFile(file: File): PickedDocument {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => undefined,
  };
}

export const browserDocumentPicker: DocumentPickerAdapter = {
  pickDocuments: ({ allowsMultiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: allowsMultiple,
      });
      input.addEventListener('change', () => resolve(Array.from(input.files ?? [], convertFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
