const nativeModulesByName = new Map<string, object>();

// jest-expo returns a copy of each native module, which cannot receive events, and simulates Expo Go.
const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireNativeModule;
jest.spyOn(expoModulesCore, 'requireNativeModule').mockImplementation((moduleName) => {
  if (moduleName === 'ExpoGo') throw new Error('A standalone build has no native module "ExpoGo"');
  return nativeModulesByName.get(String(moduleName)) ?? requirePresetModule(moduleName);
});

/** Mocks the native side of an Expo package, whose JavaScript then runs unchanged. Call it before the import. */
export function registerNativeModule<Members extends object>(moduleName: string, members: Members) {
  const emitter = new globalThis.expo.NativeModule<Record<string, (event: unknown) => void>>();
  const nativeModule = Object.assign(emitter, members, { __expo_module_name__: moduleName });
  nativeModulesByName.set(moduleName, nativeModule);
  return nativeModule;
}
