import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import logoImage from '../../../assets/splash.png';

export function AppLogo({ size = 88 }: { size?: number }): ReactElement {
  return <Image source={logoImage} accessibilityLabel="Bellpack" style={{ width: size, height: size }} />;
}
