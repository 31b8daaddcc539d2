import {
  type Enrollment,
  type EnrollmentDates,
  enrollmentDatesSchema,
  enrollmentEndpoints,
} from '@bellpack/domain/api/enrollments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { EnrollmentDateFields } from './EnrollmentDateFields';

interface EnrollmentFormProps {
  courseId: string;
  enrollment: Enrollment;
  onClose: () => void;
}

/** The content of the sheet that edits or removes one student's enrollment. */
export function EnrollmentForm({ courseId, enrollment, onClose }: EnrollmentFormProps): ReactElement {
  const { t } = useTranslation(['adminCourses', 'common']);
  const navigation = useAdminNavigation();
  const updateEnrollment = useApiMutation(enrollmentEndpoints.updateEnrollment);
  const removeEnrollment = useConfirmedMutation(enrollmentEndpoints.removeEnrollment);
  const { rosterEntryId, name, startsOn, endsOn } = enrollment;
  const params = { courseId, rosterEntryId };
  const form = useZodForm(enrollmentDatesSchema, { startsOn, endsOn });
  const submission = useFormSubmit(form, handleSubmit);

  async function handleSubmit(dates: EnrollmentDates): Promise<void> {
    await updateEnrollment.mutateAsync({ params, body: { ...dates, expectedDates: { startsOn, endsOn } } });
    showToast(t('common:saved'));
    onClose();
  }

  async function handleRemove(): Promise<void> {
    const confirmation = t('enrollment.removeConfirmation', { name, returnObjects: true });
    if (!(await removeEnrollment({ params }, confirmation))) return;
    showToast(t('enrollment.removed'));
    onClose();
  }

  return (
    <>
      <EnrollmentDateFields control={form.control} startName="startsOn" endName="endsOn" />
      <SubmitButton submission={submission} />
      <ListSection>
        <ListRow
          icon="account-outline"
          title={t('enrollment.openStudent')}
          onPress={() => navigation.navigate('RosterEntry', { rosterEntryId })}
        />
        <ListRow
          isDestructive
          icon="account-minus-outline"
          title={t('enrollment.remove')}
          onPress={handleRemove}
        />
      </ListSection>
    </>
  );
}
