import { Linking } from 'react-native';

import { nativeIncomingLinks } from './incomingLinks';

const JOIN_LINK = 'bellpack://join?code=ABC234&role=student';

it('returns the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(JOIN_LINK);

  expect(await nativeIncomingLinks.getInitialUrl()).toBe(JOIN_LINK);
});

it('reports a link that arrives while the app runs', () => {
  const listener = jest.fn();
  nativeIncomingLinks.subscribe(listener);
  const [, emitEvent] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitEvent({ url: JOIN_LINK });

  expect(listener).toHaveBeenCalledWith(JOIN_LINK);
});
