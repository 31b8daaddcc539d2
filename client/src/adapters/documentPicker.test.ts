import { documentPickerModule } from '../testing/nativeDeviceModules';

import { File, Paths } from 'expo-file-system';

import { nativeDocumentPicker } from './documentPicker';

const BYTES = Uint8Array.of(1, 2, 3);
const cachedCopy = new File(Paths.cache, '5f0c.csv');

async function pickRoster() {
  cachedCopy.write(BYTES);
  documentPickerModule.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'roster.csv', uri: cachedCopy.uri }],
  });
  const [document] = await nativeDocumentPicker.pickDocuments({ allowsMultiple: true });
  return document!;
}

it('returns the original name, and the size even if the provider omits it', async () => {
  expect(await pickRoster()).toMatchObject({ name: 'roster.csv', sizeBytes: 3 });
});

it('reads the bytes of the cached copy', async () => {
  const document = await pickRoster();

  expect(await document.readBytes()).toEqual(BYTES);
});

it('deletes the cached copy after reading it', async () => {
  const document = await pickRoster();

  await document.readBytes();

  expect(cachedCopy.exists).toBe(false);
});

it('deletes the cached copy of a file that is not read', async () => {
  const document = await pickRoster();

  document.deleteCopy();

  expect(cachedCopy.exists).toBe(false);
});

it('returns no document if the user cancels', async () => {
  documentPickerModule.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocuments({ allowsMultiple: false })).toEqual([]);
});
