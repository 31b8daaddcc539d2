import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppNavigation } from '../../routes/navigation';
import { HelplineRow } from './HelplineRow';
import { IdCardView } from './IdCardView';
import { useCardBrightness } from './useCardBrightness';
import { useIdCard } from './useIdCard';

export function IdCardScreen(): ReactElement {
  const { t } = useTranslation('idCard');
  const navigation = useAppNavigation();
  const handleRefresh = useRefresh();
  const { membership, schoolData } = useActiveSchool();
  const { helplines } = schoolData.school;
  const { card, isValid } = useIdCard();
  useCardBrightness(isValid);

  function renderCard(): ReactElement {
    if (card) return <IdCardView card={card} isValid={isValid} />;
    if (membership.rosterEntryId !== null) {
      return (
        <EmptyState
          icon="card-account-details-outline"
          title={t('notIssued.title')}
          message={t('notIssued.message')}
        />
      );
    }
    return (
      <EmptyState
        icon="card-account-details-outline"
        title={t('unclaimed.title')}
        message={t('unclaimed.message')}
        action={{ label: t('unclaimed.action'), onPress: () => navigation.navigate('ClaimRosterEntry') }}
      />
    );
  }

  return (
    <Screen onRefresh={handleRefresh}>
      {renderCard()}
      {helplines.length > 0 && (
        <ListSection title={t('helplines.title')}>
          {helplines.map((helpline, index) => (
            <HelplineRow key={index} helpline={helpline} />
          ))}
        </ListSection>
      )}
      <SyncFooter />
    </Screen>
  );
}
