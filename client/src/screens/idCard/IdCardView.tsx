import type { IdCard } from '@bellpack/domain/models/idCard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IdPhoto } from '../../components/display/IdPhoto';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useCachedImage } from '../../hooks/useCachedImage';
import { BarcodePanel } from './BarcodePanel';
import { IdCardHeader } from './IdCardHeader';
import { IdCardNotice } from './IdCardNotice';

/** Below this window height, a smaller photo keeps the barcode visible without scrolling. */
const COMPACT_WINDOW_HEIGHT = 700;
const PHOTO_WIDTHS = { compact: 88, regular: 132 };
const NO_BREAK_SPACE = '\u00a0';

export function IdCardView({ card, isValid }: { card: IdCard; isValid: boolean }): ReactElement {
  const { t } = useTranslation('idCard');
  const { formatGrade, formatFullDate } = useFormatters();
  const photoUri = useCachedImage(card.photoUrl);
  const { height } = useWindowDimensions();
  const photoWidth = height < COMPACT_WINDOW_HEIGHT ? PHOTO_WIDTHS.compact : PHOTO_WIDTHS.regular;
  const { role, grade, studentNumber, barcodeValue } = card;
  const date = formatFullDate(card.validThrough).replaceAll(' ', NO_BREAK_SPACE);
  const details = joinDetails(grade !== null && formatGrade(grade), isValid && t('validThrough', { date }));
  const isNumberInBarcode = isValid && barcodeValue === studentNumber;

  function renderBarcode(): ReactElement {
    if (!isValid) {
      const message = card.status === 'revoked' ? t('notValid.revoked') : t('notValid.expired', { date });
      return <IdCardNotice icon="cancel" color="primary" title={t('notValid.title')} message={message} />;
    }
    if (barcodeValue === null) {
      const message = t(studentNumber === null ? `noBarcode.${role}` : 'noBarcode.unsupportedNumber');
      return <IdCardNotice icon="barcode-off" title={t('noBarcode.title')} message={message} />;
    }
    return <BarcodePanel value={barcodeValue} />;
  }

  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      <IdCardHeader role={role} />
      <View className="gap-3.5 p-4">
        <View className="items-center">
          <IdPhoto uri={photoUri} holderName={card.holderName} width={photoWidth} />
          <Text variant="title" className="mt-3 text-center">
            {card.holderName}
          </Text>
          {details !== '' && (
            <Text color="muted" className="text-center">
              {details}
            </Text>
          )}
          {studentNumber !== null && !isNumberInBarcode && (
            <Text color="muted" className="text-center">
              {t(`number.${role}`, { number: studentNumber })}
            </Text>
          )}
        </View>
        {renderBarcode()}
      </View>
    </View>
  );
}
