import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icons/Icon';

interface IdPhotoProps {
  /** Null shows a silhouette. */
  uri: string | null;
  holderName: string;
  width: number;
}

export function IdPhoto({ uri, holderName, width }: IdPhotoProps): ReactElement {
  const { t } = useTranslation('idCard');
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-xl bg-background"
      style={{ width, aspectRatio: 4 / 5 }}
    >
      {uri ? (
        <Image
          accessible
          accessibilityLabel={t('photo', { name: holderName })}
          source={{ uri }}
          // Sign-out does not clear expo-image's disk cache.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="account" size={width * 0.8} color="outline" />
      )}
    </View>
  );
}
