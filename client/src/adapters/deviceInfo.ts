import type { DevicePlatform } from '@bellpack/domain/models/device';
import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

export interface DeviceInfo {
  platform: DevicePlatform;
  appVersion: string;
  deviceModel: string;
}

export const nativeDeviceInfo: DeviceInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  deviceModel: Device.modelName ?? 'unknown',
};
