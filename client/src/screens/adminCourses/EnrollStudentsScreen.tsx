import {
  enrollmentEndpoints,
  type EnrollmentInput,
  enrollmentInputSchema,
} from '@bellpack/domain/api/enrollments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { useZodForm } from '../../components/forms/useZodForm';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { AdminScreenProps } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { EnrollmentDateFields } from './EnrollmentDateFields';
import { RosterEntriesField } from './RosterEntriesField';

export function EnrollStudentsScreen({ route }: AdminScreenProps<'EnrollStudents'>): ReactElement {
  const { t } = useTranslation('adminCourses');
  const closeWithToast = useCloseWithToast();
  const { courseId } = route.params;
  const addEnrollments = useApiMutation(enrollmentEndpoints.addEnrollments);
  const form = useZodForm(enrollmentInputSchema, { rosterEntryIds: [], startsOn: null, endsOn: null });

  async function handleSubmit(body: EnrollmentInput): Promise<void> {
    await addEnrollments.mutateAsync({ params: { courseId }, body });
    closeWithToast(t('enrollment.added', { count: body.rosterEntryIds.length }));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('enrollment.submit')}>
      <RosterEntriesField
        control={form.control}
        name="rosterEntryIds"
        label={t('enrollment.students')}
        query={{ role: 'student', excludedCourseId: courseId }}
        emptyMessage={t('enrollment.noCandidates')}
      />
      <EnrollmentDateFields
        control={form.control}
        startName="startsOn"
        endName="endsOn"
        hint={t('enrollment.datesHint')}
      />
    </FormScreen>
  );
}
