import { imageManipulatorModule, imagePickerModule } from '../testing/nativeDeviceModules';

import { File, Paths } from 'expo-file-system';

import { nativeImagePicker } from './imagePicker';

const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8);

function selectImage(size = { width: 400, height: 300 }) {
  const pickedFile = new File(Paths.cache, 'picked.heic');
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  pickedFile.write(Uint8Array.of(0));
  encodedFile.write(ENCODED_BYTES);
  const image = { saveAsync: jest.fn(async () => ({ uri: encodedFile.uri })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  imagePickerModule.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: pickedFile.uri, ...size }] });
  imageManipulatorModule.manipulate.mockReturnValue(context);
  return { context, image };
}

it('returns the encoded bytes', async () => {
  selectImage();

  expect(await nativeImagePicker.pickImage({ maxDimension: 600 })).toEqual({ bytes: ENCODED_BYTES });
});

it.each([
  [{ width: 4000, height: 3000 }, { width: 600 }],
  [{ width: 3000, height: 4000 }, { height: 600 }],
])('scales the longer side of %j', async (size, expectedSize) => {
  const { context } = selectImage(size);

  await nativeImagePicker.pickImage({ maxDimension: 600 });

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small image', async () => {
  const { context } = selectImage({ width: 400, height: 300 });

  await nativeImagePicker.pickImage({ maxDimension: 600 });

  expect(context.resize).not.toHaveBeenCalled();
});

it.each([
  ['jpeg', false],
  ['png', true],
])('encodes %s if keepsTransparency is %s', async (format, keepsTransparency) => {
  const { image } = selectImage();

  await nativeImagePicker.pickImage({ maxDimension: 600, keepsTransparency });

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

it('leaves no copy in the cache directory', async () => {
  selectImage();

  await nativeImagePicker.pickImage({ maxDimension: 600 });

  expect(Paths.cache.list()).toEqual([]);
});

it('returns null if the user cancels', async () => {
  imagePickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickImage({ maxDimension: 600 })).toBeNull();
});
