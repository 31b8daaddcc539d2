import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorBar } from '../../components/display/ColorBar';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { RowActionButton } from '../../components/lists/RowActionButton';
import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useMeetingFormatter } from '../../formatting/useMeetingFormatter';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';

export function DeletedClassesSection({ entries }: { entries: EffectiveEntry[] }): ReactElement | null {
  const { t } = useTranslation('entries');
  const formatMeeting = useMeetingFormatter();
  const saveSchoolMutation = useSchoolMutation();
  if (entries.length === 0) return null;

  async function restoreEntry({ id, title }: EffectiveEntry): Promise<void> {
    const isSaved = await saveSchoolMutation({ type: 'restoreDeletedEntries', entryIds: [id] });
    if (isSaved) showToast(t('restore.done', { title }));
  }

  return (
    <ListSection title={t('restore.title')}>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<ColorBar color={entry.color} />}
          title={entry.title}
          subtitle={formatMeeting(entry)}
          trailing={
            <RowActionButton
              compactIcon="restore"
              label={t('restore.action')}
              accessibilityLabel={joinSpokenParts(t('restore.action'), entry.title, formatMeeting(entry))}
              onPress={() => restoreEntry(entry)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
