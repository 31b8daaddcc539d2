import type { ImagePickerAdapter } from '@bellpack/client/src/adapters/imagePicker';

interface FakeImagePicker extends ImagePickerAdapter {
  /** The image that the user picks. Null cancels. */
  selectedBytes: Uint8Array | null;
}

export function createFakeImagePicker(): FakeImagePicker {
  const picker: FakeImagePicker = {
    selectedBytes: null,
    pickImage: async () => picker.selectedBytes && { bytes: picker.selectedBytes },
  };
  return picker;
}
