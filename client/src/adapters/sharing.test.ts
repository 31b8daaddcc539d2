import { sharingModule } from '../testing/nativeDeviceModules';

import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { nativeSharing } from './sharing';

const BYTES = Uint8Array.of(37, 80, 68, 70);

async function sharePdf(fileName: string) {
  await nativeSharing.shareFile({ fileName, contentType: 'application/pdf', bytes: BYTES });
  return new File(sharingModule.shareAsync.mock.lastCall[0]);
}

it('shares a file that holds the bytes', async () => {
  const file = await sharePdf('slips.pdf');

  expect(await file.bytes()).toEqual(BYTES);
});

it('passes the content type', async () => {
  const file = await sharePdf('slips.pdf');

  expect(sharingModule.shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'application/pdf' });
});

it.each([
  ['Grade 9/10.pdf', 'Grade 9-10.pdf'],
  ['Códigos de acceso.pdf', 'Códigos de acceso.pdf'],
  ['P.S. #12 [100%]?.pdf', 'P.S. -12 -100---.pdf'],
])('shares "%s" as "%s"', async (fileName, expectedName) => {
  const file = await sharePdf(fileName);

  expect(file.name).toBe(expectedName);
});

it('deletes the previously shared file', async () => {
  const previousFile = await sharePdf('first.pdf');

  await sharePdf('second.pdf');

  expect(previousFile.exists).toBe(false);
});

it('shares text as the message, the only field that both platforms read', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeSharing.shareText('Join with ABC234');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Join with ABC234' });
});
