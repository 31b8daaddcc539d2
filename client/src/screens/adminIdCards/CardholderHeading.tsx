import type { Cardholder } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/display/Badge';
import { Card } from '../../components/display/Card';
import { IdPhoto } from '../../components/display/IdPhoto';
import { Text } from '../../components/text/Text';
import { useApiImage } from '../../hooks/useApiImage';
import { useCardholderDetails } from './useCardholderDetails';

export function CardholderHeading({ holder }: { holder: Cardholder }): ReactElement {
  const { t } = useTranslation('adminIdCards');
  const formatDetails = useCardholderDetails();
  const photoUri = useApiImage(holder.photoUrl);

  return (
    <Card className="flex-row items-center gap-4">
      <IdPhoto uri={photoUri} holderName={holder.name} width={88} />
      <View className="flex-1 gap-1">
        <Text variant="section">{holder.name}</Text>
        <Text variant="secondary">{formatDetails(holder)}</Text>
        <View className="mt-1 flex-row">
          <Badge
            label={t(`states.${holder.state}`)}
            tone={holder.state === 'valid' ? 'neutral' : 'primary'}
          />
        </View>
      </View>
    </Card>
  );
}
