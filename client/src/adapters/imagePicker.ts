import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

interface ImageOptions {
  /** The longer side is scaled down to this many pixels. */
  maxDimension: number;
  /** Encodes PNG instead of JPEG, in which Android makes transparent pixels black. */
  keepsTransparency?: boolean;
}

interface PickedImage {
  /** JPEG or PNG, whatever the original's format. The server cannot decode HEIC. */
  bytes: Uint8Array;
}

export interface ImagePickerAdapter {
  /** Resolves to null if the user cancels. */
  pickImage(options: ImageOptions): Promise<PickedImage | null>;
}

async function encodeImage(
  { uri, width, height }: ImagePickerAsset,
  { maxDimension, keepsTransparency }: ImageOptions,
): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension) {
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // The decoded bitmaps are native memory, which the garbage collector would free much later.
  image.release();
  context.release();
  return new File(result.uri);
}

export const nativeImagePicker: ImagePickerAdapter = {
  async pickImage(options) {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    if (!asset) return null;

    // Both files are copies in the app's cache directory, and may show a student.
    const encodedFile = await encodeImage(asset, options).finally(() => new File(asset.uri).delete());
    return { bytes: await encodedFile.bytes().finally(() => encodedFile.delete()) };
  },
};
