import type { Cardholder } from '@bellpack/domain/api/idCards';
import { resolveBarcodeValue } from '@bellpack/domain/models/idCard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';

export function CardSection({
  holder: { card, studentNumber },
}: {
  holder: Cardholder;
}): ReactElement | null {
  const { t } = useTranslation('adminIdCards');
  const { formatFullDate } = useFormatters();
  if (!card) return null;
  return (
    <ListSection>
      <ListRow
        icon="calendar-check-outline"
        title={t('form.validThrough')}
        subtitle={formatFullDate(card.validThrough)}
      />
      <ListRow
        icon="barcode"
        title={t('card.barcode')}
        subtitle={resolveBarcodeValue(card.barcodeValue, studentNumber) ?? t('card.noBarcode')}
      />
    </ListSection>
  );
}
