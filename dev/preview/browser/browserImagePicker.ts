import type { ImagePickerAdapter } from '@bellpack/client/src/adapters/imagePicker';

import { browserDocumentPicker } from './browserDocumentPicker';

/** Returns the chosen file unchanged. The native adapter needs expo-file-system, which throws in a browser. */
export const browserImagePicker: ImagePickerAdapter = {
  async pickImage() {
    const [file] = await browserDocumentPicker.pickDocuments({ allowsMultiple: false });
    return file ? { bytes: await file.readBytes() } : null;
  },
};
