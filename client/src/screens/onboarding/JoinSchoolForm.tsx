import { joinInputSchema } from '@bellpack/domain/api/memberships';
import type { JoinLinkParams } from '@bellpack/domain/links/joinLink';
import { normalizeCode } from '@bellpack/domain/models/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { CodeField } from '../../components/forms/CodeField';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useAppStage } from '../../hooks/useAppStage';
import { useUser } from '../../hooks/useUser';
import { JoinRoleField } from './JoinRoleField';
import { useJoinSchool } from './useJoinSchool';

export function JoinSchoolForm({ linkParams }: { linkParams: Partial<JoinLinkParams> }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { email } = useUser();
  const hasNoSchool = useAppStage() === 'noSchool';
  const joinSchool = useJoinSchool(linkParams);
  const form = useZodForm(joinInputSchema, {
    code: normalizeCode(linkParams.code ?? ''),
    role: linkParams.role ?? 'student',
  });

  return (
    <FormScreen form={form} onSubmit={joinSchool} submitLabel={t('join.submit')} confirmsDiscard={false}>
      <FormIntroduction icon="school-outline" title={t('join.heading')} message={t('join.message')} />
      <CodeField control={form.control} name="code" label={t('join.code')} />
      <JoinRoleField control={form.control} name="role" label={t('join.role')} />
      {hasNoSchool && (
        <View className="mt-2 gap-1.5">
          <Text variant="secondary">{t('signedInAs', { email })}</Text>
          <ListSection>
            <SignOutRow />
            <DeleteAccountRow />
          </ListSection>
        </View>
      )}
    </FormScreen>
  );
}
