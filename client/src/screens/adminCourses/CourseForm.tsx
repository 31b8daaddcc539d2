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
import { useZodForm } from '../../components/forms/useZodForm';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { BLANK_MEETING, MeetingsSection } from './MeetingsSection';
import { RosterEntriesField } from './RosterEntriesField';

/** The edit screen and the course's own screen under it. */
const COURSE_SCREEN_COUNT = 2;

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
  const createCourse = useApiMutation(courseEndpoints.createCourse);
  const updateCourse = useApiMutation(courseEndpoints.updateCourse);
  const deleteCourse = useApiMutation(courseEndpoints.deleteCourse);
  const form = useZodForm(courseInputSchema, buildDefaultValues({ options, course }));
  const { control } = form;

  async function handleSubmit(input: CourseInput): Promise<void> {
    if (course) {
      await updateCourse.mutateAsync({
        params: { courseId: course.id },
        body: { ...input, version: course.version },
      });
      navigation.goBack();
    } else {
      const { id } = await createCourse.mutateAsync({ body: input });
      navigation.replace('AdminCourse', { courseId: id });
    }
    showToast(t('common:saved'));
  }

  async function handleDelete(courseId: string): Promise<void> {
    await deleteCourse.mutateAsync({ params: { courseId } });
    showToast(t('common:deleted'));
    navigation.pop(COURSE_SCREEN_COUNT);
  }

  const deleteAction = course && {
    label: t('form.delete'),
    confirmation: {
      title: t('form.deleteTitle', { title: course.title }),
      message: t('form.deleteMessage', { count: course.enrollmentCount }),
      confirmLabel: t('common:actions.delete'),
    },
    onConfirm: () => handleDelete(course.id),
  };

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
