import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /**
   * Reading is separate, so that the caller can refuse a file by `sizeBytes` before it is in memory.
   * It works once: it deletes the app's cached copy, which may hold students' personal data.
   */
  readBytes(): Promise<Uint8Array>;
  /** Deletes the cached copy of a refused file. Call it instead of `readBytes`. */
  deleteCopy(): void;
}

export interface DocumentPickerAdapter {
  /** Resolves to an empty list if the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedDocument[]>;
}

export const nativeDocumentPicker: DocumentPickerAdapter = {
  async pickDocuments({ allowsMultiple }) {
    // There is no MIME type filter, because Android providers report CSV files under many types.
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      const deleteCopy = (): void => file.delete();
      return { name, sizeBytes: file.size, readBytes: () => file.bytes().finally(deleteCopy), deleteCopy };
    });
  },
};
