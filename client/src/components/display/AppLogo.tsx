import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import logoImage from '../../../assets/splash.png';

const LOGO_STYLE = { width: 88, height: 88 };

export function AppLogo(): ReactElement {
  return <Image source={logoImage} accessibilityLabel="Bellpack" style={LOGO_STYLE} />;
}
