import type { FileContent } from '@bellpack/domain/api/endpoint';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** The characters that are reserved in a file name or in its `file:` URI. */
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]^]/g;

export interface SharedFile extends FileContent {
  /** Includes the extension, from which iOS derives the type. */
  fileName: string;
}

export interface SharingAdapter {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const nativeSharing: SharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, contentType, bytes }) {
    // The receiving app can read the file after shareAsync resolves, so the next call deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName.replace(RESERVED_CHARACTER_PATTERN, '-'));
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: contentType });
  },
};
