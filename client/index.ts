import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { parseApiUrl } from './src/adapters/http';
import { createNativeAdapters } from './src/adapters/nativeAdapters';
import { App } from './src/App';
import { createServices } from './src/services/createServices';

void preventAutoHideAsync();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isReleaseBuild: !__DEV__ });
const services = createServices(createNativeAdapters(apiUrl));

registerRootComponent(() => createElement(App, { services }));
