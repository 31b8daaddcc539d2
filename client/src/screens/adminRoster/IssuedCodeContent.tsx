import type { IssuedRosterCode, RosterCodeKind, RosterEntryDetail } from '@bellpack/domain/api/roster';
import { buildJoinLink } from '@bellpack/domain/links/joinLink';
import { formatLongCode } from '@bellpack/domain/models/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { CodeCard } from '../../components/display/CodeCard';
import { Banner } from '../../components/feedback/Banner';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useAdapters } from '../../providers/AdaptersProvider';

interface IssuedCodeContentProps {
  entry: RosterEntryDetail;
  kind: RosterCodeKind;
  issuedCode: IssuedRosterCode;
}

/** Returns undefined if the school has no join code for the link to carry. */
function buildSignUpLink({
  entry,
  kind,
  issuedCode: { code, joinCode },
}: IssuedCodeContentProps): string | undefined {
  if (joinCode === null) return undefined;
  if (kind === 'parentLink') return buildJoinLink({ code: joinCode, role: 'parent', linkCode: code });
  const studentNumber = entry.role === 'student' ? entry.studentNumber : null;
  return buildJoinLink({
    code: joinCode,
    role: entry.role,
    studentNumber: studentNumber ?? undefined,
    claimCode: code,
  });
}

export function IssuedCodeContent({ entry, kind, issuedCode }: IssuedCodeContentProps): ReactElement {
  const { t } = useTranslation(['adminRoster', 'common']);
  const { formatFullDate } = useFormatters();
  const { sharing } = useAdapters();
  const { schoolName } = useActiveMembership();
  const { code, joinCode, validThrough } = issuedCode;
  const link = buildSignUpLink({ entry, kind, issuedCode });
  const validityText = t('code.validity', { date: formatFullDate(validThrough) });
  const joinCodeText = joinCode === null ? undefined : t('code.joinCode', { joinCode });

  function shareCode(): Promise<void> {
    const codeText = t(`code.${kind}.shareText`, {
      name: entry.name,
      schoolName,
      code: formatLongCode(code),
    });
    return sharing.shareText([codeText, validityText, joinCodeText, link].filter(Boolean).join('\n'));
  }

  return (
    <>
      <CodeCard caption={entry.name} code={code} link={link} footer={joinCodeText} />
      <Text variant="secondary">
        {validityText} {t('code.shownOnce')}
      </Text>
      {joinCode === null && <Banner tone="warning" message={t('code.noJoinCode')} />}
      <Button icon="share-variant-outline" label={t('common:actions.share')} onPress={shareCode} />
    </>
  );
}
