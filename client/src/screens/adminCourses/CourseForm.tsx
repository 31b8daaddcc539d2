import {
  type AdminCourse,
  courseEndpoints,
  type CourseInput,
  courseInputSchema,
  type CourseOptions,
} from '@bellpack/domain/api/courses';
import { listSchoolPeriodLabels } from '@bellpack/domain/schedule/courseProblems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { MultiSelectField } from '../../components/forms/MultiSelectField';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { BLANK_MEETING, MeetingsSection } from './MeetingsSection';
import { RosterEntriesField } from './RosterEntriesField';

interface CourseFormProps {
  options: CourseOptions;
  /** Omitted for a new course. */
  course?: AdminCourse;
}

function buildDefaultValues({ options, course }: CourseFormProps): CourseInput {
  const hasPeriods = listSchoolPeriodLabels(options.bellSchedules).length > 0;
  return {
    title: course?.title ?? '',
    section: course?.section ?? '',
    room: course?.room ?? '',
    meetings: course?.meetings ?? (hasPeriods ? [BLANK_MEETING] : []),
    periodGroup: course?.periodGroup ?? null,
    termIds: course?.terms.map(({ id }) => id) ?? [],
    teacherIds: course?.teachers.map(({ id }) => id) ?? [],
  };
}

export function CourseForm({ options, course }: CourseFormProps): ReactElement {
  const { t } = useTranslation(['adminCourses', 'common']);
  const { formatDateRange } = useFormatters();
  const navigation = useAdminNavigation();
  const closeWithToast = useCloseWithToast();
  const createCourse = useApiMutation(courseEndpoints.createCourse);
  const updateCourse = useApiMutation(courseEndpoints.updateCourse);
  const deleteCourse = useApiMutation(courseEndpoints.deleteCourse);
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(courseInputSchema, buildDefaultValues({ options, course }));
  const { control } = form;

  async function handleSubmit(input: CourseInput): Promise<void> {
    if (course) {
      await updateCourse.mutateAsync({
        params: { courseId: course.id },
        body: { ...input, version: course.version },
      });
      closeWithToast(t('common:saved'));
    } else {
      const { id } = await createCourse.mutateAsync({ body: input });
      showToast(t('common:saved'));
      navigation.replace('AdminCourse', { courseId: id });
    }
  }

  const deleteAction =
    course &&
    buildDeleteAction({
      label: t('form.delete'),
      recordName: course.title,
      message: t('form.deleteMessage', { count: course.enrollmentCount }),
      deleteRecord: () => deleteCourse.mutateAsync({ params: { courseId: course.id } }),
      closedScreenCount: 2,
    });

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={deleteAction}>
      <ScreenHeader title={t(course ? 'form.editTitle' : 'form.newTitle')} />
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        autoCapitalize="words"
        returnKeyType="next"
      />
      <FieldRow>
        <TextField
          control={control}
          name="room"
          label={t('form.room')}
          placeholder={t('form.optional')}
          returnKeyType="next"
        />
        <TextField
          control={control}
          name="section"
          label={t('form.section')}
          placeholder={t('form.optional')}
        />
      </FieldRow>
      <RosterEntriesField
        control={control}
        name="teacherIds"
        label={t('form.teachers')}
        query={{ role: 'teacher' }}
        initialEntries={course?.teachers}
        emptyMessage={t('form.noTeachers')}
      />
      {options.terms.length > 0 && (
        <MultiSelectField
          control={control}
          name="termIds"
          label={t('form.terms')}
          placeholder={t('course.allYear')}
          options={options.terms.map((term) => ({
            value: term.id,
            label: term.name,
            description: formatDateRange(term),
          }))}
        />
      )}
      <MeetingsSection control={control} options={options} />
    </FormScreen>
  );
}
