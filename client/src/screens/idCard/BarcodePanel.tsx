import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { useAppNavigation } from '../../routes/navigation';
import { Barcode } from './Barcode';
import { BarcodeCaption } from './BarcodeCaption';
import { computeBarcodeLayout } from './barcodeLayout';

/** The screen's margin plus the card's padding. */
const PANEL_INSET = 32;
const BAR_HEIGHT = 96;

export function BarcodePanel({ value }: { value: string }): ReactElement {
  const { t } = useTranslation('idCard');
  const navigation = useAppNavigation();
  const { width, scale } = useWindowDimensions();
  const layout = computeBarcodeLayout(value, width - 2 * PANEL_INSET, scale);

  return (
    <Pressable
      role="button"
      aria-label={t('barcode.label', { value })}
      accessibilityHint={t(layout.isScannable ? 'barcode.hint' : 'barcode.tooNarrow')}
      onPress={() => navigation.navigate('FullScreenBarcode')}
      className="items-center gap-1 rounded-xl bg-white pb-2 pt-4 active:opacity-60"
    >
      {!layout.isScannable && (
        <View className="flex-row items-center gap-1.5 px-3 pb-1">
          <Icon name="arrow-expand" size={18} color="brand" />
          <Text variant="secondary" weight="semibold" color="brand" className="shrink">
            {t('barcode.tooNarrow')}
          </Text>
        </View>
      )}
      {layout.bars.length > 0 && <Barcode layout={layout} barHeight={BAR_HEIGHT} />}
      <BarcodeCaption value={value} />
    </Pressable>
  );
}
