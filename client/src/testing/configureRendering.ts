import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// react-query's garbage collection timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => Number(setTimeout(callback, delay).unref()),
  setInterval: (callback, delay) => Number(setInterval(callback, delay).unref()),
  clearTimeout: (timerId) => clearTimeout(timerId),
  clearInterval: (timerId) => clearInterval(timerId),
});

// Real sockets and timers update the app between test steps, so React must schedule its work as on a device.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
