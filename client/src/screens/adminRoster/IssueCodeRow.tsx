import { type RosterCodeKind, rosterEndpoints, type RosterEntryDetail } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { IssuedCodeContent } from './IssuedCodeContent';

interface IssueCodeRowProps {
  entry: RosterEntryDetail;
  kind: RosterCodeKind;
  title: string;
}

/** Issues a code when pressed, and shows it in a sheet. */
export function IssueCodeRow({ entry, kind, title }: IssueCodeRowProps): ReactElement {
  const { t } = useTranslation('adminRoster');
  const issueCode = useApiMutation(rosterEndpoints.issueRosterCode, { shouldRefreshData: false });
  return (
    <>
      <ListRow
        icon="key-outline"
        title={title}
        onPress={() => issueCode.mutateAsync({ params: { rosterEntryId: entry.id }, body: { kind } })}
      />
      {issueCode.data && (
        <Sheet isOpen title={t(`code.${kind}.title`)} onClose={issueCode.reset}>
          <IssuedCodeContent entry={entry} kind={kind} issuedCode={issueCode.data} />
        </Sheet>
      )}
    </>
  );
}
