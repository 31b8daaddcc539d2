import {
  type JoinCode,
  joinCodeEndpoints,
  type JoinCodeInput,
  joinCodeInputSchema,
} from '@bellpack/domain/api/joinCodes';
import { joinRoleSchema } from '@bellpack/domain/models/membership';
import { addCalendarDays } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from '../../components/display/CodeCard';
import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { useZodForm } from '../../components/forms/useZodForm';
import { buildOptions } from '../../components/inputs/option';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAdminNavigation } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

const DEFAULT_LIFETIME_DAYS = 30;
const DEFAULT_MAX_USES = 1000;

interface JoinCodeFormProps {
  /** Omitted for a new code. */
  joinCode?: JoinCode;
}

export function JoinCodeForm({ joinCode }: JoinCodeFormProps): ReactElement {
  const { t } = useTranslation(['adminJoinCodes', 'common']);
  const navigation = useAdminNavigation();
  const closeWithToast = useCloseWithToast();
  const today = useSchoolToday();
  const createJoinCode = useApiMutation(joinCodeEndpoints.createJoinCode);
  const updateJoinCode = useApiMutation(joinCodeEndpoints.updateJoinCode);
  const form = useZodForm(
    joinCodeInputSchema,
    joinCode ?? {
      role: 'student',
      validThrough: addCalendarDays(today, DEFAULT_LIFETIME_DAYS),
      maxUses: DEFAULT_MAX_USES,
    },
  );
  const roleOptions = buildOptions(joinRoleSchema.options, (role) => t(`common:audiences.${role}`));

  async function handleSubmit({ role, ...limits }: JoinCodeInput): Promise<void> {
    if (joinCode) {
      await updateJoinCode.mutateAsync({
        params: { joinCodeId: joinCode.id },
        body: { ...limits, version: joinCode.version },
      });
      closeWithToast(t('common:saved'));
    } else {
      const { id } = await createJoinCode.mutateAsync({ body: { role, ...limits } });
      navigation.replace('JoinCode', { joinCodeId: id });
    }
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={joinCode ? undefined : t('create')}>
      <ScreenHeader title={t(joinCode ? 'edit' : 'add')} />
      {joinCode ? (
        <CodeCard caption={t(`audiences.${joinCode.role}`)} code={joinCode.code} />
      ) : (
        <ChipSelectField control={form.control} name="role" label={t('role')} options={roleOptions} />
      )}
      <DateField
        control={form.control}
        name="validThrough"
        label={t('validThrough')}
        hint={t('validThroughHint')}
      />
      <NumberField control={form.control} name="maxUses" label={t('maxUses')} hint={t('maxUsesHint')} />
    </FormScreen>
  );
}
