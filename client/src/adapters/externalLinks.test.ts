import { Linking } from 'react-native';

import { nativeExternalLinks } from './externalLinks';

it('opens a URL without canOpenURL, which needs each scheme declared in the manifest', async () => {
  await nativeExternalLinks.openUrl('sms:988');

  expect(Linking.openURL).toHaveBeenCalledWith('sms:988');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('rejects if no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:988'));

  await expect(nativeExternalLinks.openUrl('tel:988')).rejects.toThrow('Unable to open URL');
});
