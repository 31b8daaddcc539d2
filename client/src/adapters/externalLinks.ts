import { Linking } from 'react-native';

export interface ExternalLinksAdapter {
  /** Rejects if no installed app handles `url`, such as `tel:` on a tablet. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const nativeExternalLinks: ExternalLinksAdapter = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
