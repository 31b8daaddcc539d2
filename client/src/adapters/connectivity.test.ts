import { DeviceEventEmitter, NativeModules } from 'react-native';

import { nativeConnectivity } from './connectivity';

const listener = jest.fn();
const fetchMock = jest.fn();
let unsubscribe: () => void;

function emitState(state: { type: string; isConnected: boolean | null }) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(async () => {
  globalThis.fetch = fetchMock;
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  unsubscribe = nativeConnectivity.subscribe(listener);
  await new Promise((resolve) => setTimeout(resolve));
});

afterEach(() => unsubscribe());

it('reports a lost connection', () => {
  emitState({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports an unknown state as connected', () => {
  emitState({ type: 'unknown', isConnected: null });

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('sends no reachability request', () => {
  emitState({ type: 'cellular', isConnected: true });

  expect(fetchMock).not.toHaveBeenCalled();
});
