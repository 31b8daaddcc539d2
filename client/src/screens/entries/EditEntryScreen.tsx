import { listPeriodChoices } from '@bellpack/domain/schedule/periodChoices';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyScreen } from '../../components/feedback/EmptyScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useAdapters } from '../../providers/AdaptersProvider';
import type { AppScreenProps } from '../../routes/navigation';
import { EntryForm } from './EntryForm';
import { createBlankEntry } from './entryFormValues';

export function EditEntryScreen({ route, navigation }: AppScreenProps<'EditEntry'>): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const { ids } = useAdapters();
  const { schoolData } = useActiveSchool();
  const entries = useEffectiveEntries();
  const periodChoices = useMemo(() => listPeriodChoices(schoolData), [schoolData]);
  const entryId = route.params?.entryId;
  // The entry is read once, so a sync during the edit changes neither the input nor what counts as edited.
  const [entry] = useState(() =>
    entryId
      ? entries.find(({ id }) => id === entryId)
      : createBlankEntry(ids.generateId(), entries, periodChoices.length > 0),
  );

  if (!entry) {
    return (
      <EmptyScreen
        icon="calendar-remove-outline"
        title={t('missingTitle')}
        message={t('missingMessage')}
        action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <>
      {!entryId && <ScreenHeader title={t('newTitle')} />}
      <EntryForm entry={entry} isNew={!entryId} periodChoices={periodChoices} />
    </>
  );
}
