import { type AdminCourse, courseEndpoints } from '@bellpack/domain/api/courses';
import { enrollmentEndpoints } from '@bellpack/domain/api/enrollments';
import type { RosterEntryDetail } from '@bellpack/domain/api/roster';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/showToast';
import { PagedPickerSheet } from '../../components/sheets/PagedPickerSheet';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';

export function AddToCourseButton({ entry }: { entry: RosterEntryDetail }): ReactElement {
  const { t } = useTranslation('adminRoster');
  const { formatTitle, formatSummary } = useCourseFormatters();
  const addEnrollments = useApiMutation(enrollmentEndpoints.addEnrollments);
  const [isOpen, setIsOpen] = useState(false);

  async function enrollStudent(course: AdminCourse): Promise<void> {
    await addEnrollments.mutateAsync({
      params: { courseId: course.id },
      body: { rosterEntryIds: [entry.id], startsOn: null, endsOn: null },
    });
    showToast(t('courses.added', { title: course.title }));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('courses.add')}
        isLoading={addEnrollments.isPending}
        onPress={() => setIsOpen(true)}
      />
      <PagedPickerSheet
        title={t('courses.add')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        endpoint={courseEndpoints.listCourses}
        request={{ query: { excludedStudentId: entry.id } }}
        getOption={(course) => ({
          value: course.id,
          label: formatTitle(course),
          description: formatSummary(course),
        })}
        onSelect={enrollStudent}
      />
    </>
  );
}
