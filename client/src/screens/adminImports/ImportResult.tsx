import type { ImportKind } from '@bellpack/domain/imports/importOptions';
import type { EntityChanges } from '@bellpack/domain/imports/importReport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useAdminNavigation } from '../../routes/navigation';
import { ChangeList } from './ChangeList';

const CONSOLE_TABS = { bells: 'bells', calendar: 'calendar', photos: 'idCards' } as const;

interface ImportResultProps {
  kind: ImportKind;
  changes: readonly EntityChanges[];
}

export function ImportResult({ kind, changes }: ImportResultProps): ReactElement {
  const { t } = useTranslation(['adminImports', 'common']);
  const navigation = useAdminNavigation();
  const hasOnlyEvents = kind === 'calendar' && changes.every(({ entity }) => entity === 'events');

  function openNextStep(): void {
    if (kind === 'roster') navigation.navigate('PrintSlips');
    else navigation.popTo('AdminConsole', { tab: hasOnlyEvents ? 'events' : CONSOLE_TABS[kind] });
  }

  return (
    <Screen>
      <EmptyState
        icon="check-circle-outline"
        title={t('resultTitle')}
        message={t(`kinds.${kind}.resultMessage`)}
        action={{
          label: hasOnlyEvents ? t('seeEvents') : t(`kinds.${kind}.nextStep`),
          onPress: openNextStep,
        }}
      />
      {changes.length > 0 && <ChangeList title={t('changedTitle')} changes={changes} />}
      <Button variant="secondary" label={t('common:actions.done')} onPress={() => navigation.goBack()} />
    </Screen>
  );
}
