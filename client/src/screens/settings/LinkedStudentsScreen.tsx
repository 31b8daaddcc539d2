import {
  membershipEndpoints,
  type StudentLinkInput,
  studentLinkInputSchema,
} from '@bellpack/domain/api/memberships';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/display/Avatar';
import { showToast } from '../../components/feedback/showToast';
import { FormIntroduction } from '../../components/forms/FormIntroduction';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { formatPrefilledCode, LONG_CODE_PLACEHOLDER } from '../../formatting/longCodes';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AppScreenProps } from '../../routes/navigation';

export function LinkedStudentsScreen({ route }: AppScreenProps<'LinkedStudents'>): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding']);
  const { formatGrade } = useFormatters();
  const { linkedStudents } = useActiveSchool().personalData;
  const linkStudent = useApiMutation(membershipEndpoints.linkStudent);
  const form = useZodForm(studentLinkInputSchema, {
    linkCode: formatPrefilledCode(route.params?.linkCode) ?? '',
  });

  async function handleSubmit(body: StudentLinkInput): Promise<void> {
    const { studentName } = await linkStudent.mutateAsync({ body });
    form.reset({ linkCode: '' });
    showToast(t('linkedStudents.done', { studentName }));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('linkedStudents.submit')}>
      {linkedStudents.length === 0 ? (
        <FormIntroduction
          icon="account-child-outline"
          title={t('linkedStudents.emptyTitle')}
          message={t('linkedStudents.emptyMessage')}
        />
      ) : (
        <>
          <ListSection title={t('linkedStudents.listTitle')}>
            {linkedStudents.map(({ rosterEntryId, name, grade }) => (
              <ListRow
                key={rosterEntryId}
                leading={<Avatar name={name} color={selectColor(rosterEntryId)} />}
                title={name}
                subtitle={grade === null ? undefined : formatGrade(grade)}
              />
            ))}
          </ListSection>
          <Text variant="section" className="-mb-2">
            {t('linkedStudents.formTitle')}
          </Text>
        </>
      )}
      <TextField
        control={form.control}
        name="linkCode"
        kind="code"
        label={t('onboarding:link.code')}
        hint={t('onboarding:link.codeHint')}
        placeholder={LONG_CODE_PLACEHOLDER}
        returnKeyType="go"
      />
    </FormScreen>
  );
}
