import * as Linking from 'expo-linking';

export interface IncomingLinksAdapter {
  /** Returns the deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (url: string) => void): () => void;
}

export const nativeIncomingLinks: IncomingLinksAdapter = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
