import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/buttons/IconButton';
import type { AppScreenProps } from '../../routes/navigation';
import { Barcode } from './Barcode';
import { BarcodeCaption } from './BarcodeCaption';
import { computeBarcodeLayout } from './barcodeLayout';
import { useIdCard } from './useIdCard';

// Their sum leaves room for the close button beside the bars on a 320-point screen.
const BAR_HEIGHT = 144;
const CAPTION_HEIGHT = 80;

export function FullScreenBarcodeScreen({
  navigation,
}: AppScreenProps<'FullScreenBarcode'>): ReactElement | null {
  const { t } = useTranslation();
  const { scale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableLength = useSafeAreaFrame().height - insets.top - insets.bottom;
  const isFocused = useIsFocused();
  const { card, isValid } = useIdCard();
  const value = isValid ? card?.barcodeValue : null;

  useEffect(() => {
    if (!value && isFocused) navigation.goBack();
  }, [value, isFocused, navigation]);

  if (!value) return null;
  return (
    <Pressable
      accessible={false}
      onPress={() => navigation.goBack()}
      className="flex-1 flex-row items-center justify-center overflow-hidden bg-white"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="dark" />}
      <View className="items-center" style={{ width: CAPTION_HEIGHT }}>
        <View style={{ width: availableLength, transform: [{ rotate: '90deg' }] }}>
          <BarcodeCaption value={value} />
        </View>
      </View>
      <Barcode
        isRotated
        layout={computeBarcodeLayout(value, availableLength, scale)}
        barHeight={BAR_HEIGHT}
      />
      <View className="absolute right-1 mt-1" style={{ top: insets.top }}>
        <IconButton
          icon="close"
          color="black"
          accessibilityLabel={t('actions.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </Pressable>
  );
}
