import { type Cardholder, idCardEndpoints } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { CARD_ACTIONS } from './cardActions';
import { CardholderHeading } from './CardholderHeading';
import { CardRemovalSection } from './CardRemovalSection';
import { CardSection } from './CardSection';
import { PhotoRow } from './PhotoRow';

export function CardholderScreen({
  navigation,
  route: { params },
}: AdminScreenProps<'Cardholder'>): ReactElement {
  const { t } = useTranslation('adminIdCards');
  const query = useApiQuery(idCardEndpoints.getCardholder, { params });

  function renderHolder(holder: Cardholder): ReactElement {
    return (
      <Screen onRefresh={query.refetch}>
        <CardholderHeading holder={holder} />
        <CardSection holder={holder} />
        {holder.active ? (
          <Button
            label={t(`${CARD_ACTIONS[holder.state]}.title`)}
            onPress={() => navigation.navigate('EditIdCard', params)}
          />
        ) : (
          <Banner tone="warning" message={t('card.inactive')} />
        )}
        <ListSection>
          <PhotoRow holder={holder} />
          <ListRow
            icon="account-outline"
            title={t('card.openRosterEntry')}
            onPress={() => navigation.navigate('RosterEntry', params)}
          />
        </ListSection>
        {holder.card && <CardRemovalSection holder={holder} />}
      </Screen>
    );
  }

  return <QueryContent query={query}>{renderHolder}</QueryContent>;
}
