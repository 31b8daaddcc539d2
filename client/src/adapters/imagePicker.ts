import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

export interface PickedImage {
  /** JPEG, whatever the original's format. The server cannot decode HEIC. */
  bytes: Uint8Array;
  /** A local URI for a preview. */
  uri: string;
}

export interface ImagePickerAdapter {
  /** Scales the longer side down to `maxDimension` pixels. Resolves to null if the user cancels. */
  pickImage(options: { maxDimension: number }): Promise<PickedImage | null>;
}

export const nativeImagePicker: ImagePickerAdapter = {
  async pickImage({ maxDimension }) {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    if (!asset) return null;

    const context = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > maxDimension) {
      context.resize(asset.width > asset.height ? { width: maxDimension } : { height: maxDimension });
    }
    const image = await context.renderAsync();
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error(`saveAsync returned no base64 data for uri "${uri}"`);
    return { uri, bytes: toByteArray(base64) };
  },
};
