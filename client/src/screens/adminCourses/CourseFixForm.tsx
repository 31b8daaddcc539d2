import {
  courseEndpoints,
  type CourseFixInput,
  courseFixInputSchema,
  type CourseOptions,
  type CourseProblemGroup,
} from '@bellpack/domain/api/courses';
import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useBackNavigationLock } from '../../components/forms/useBackNavigationLock';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useZodForm } from '../../components/forms/useZodForm';
import { toggleValue } from '../../components/inputs/option';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { CheckRow } from '../../components/lists/CheckRow';
import { PagedList } from '../../components/lists/PagedList';
import { Text } from '../../components/text/Text';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { CourseFixFields } from './CourseFixFields';
import { NoProblemsState } from './NoProblemsState';

interface CourseFixFormProps {
  group: CourseProblemGroup;
  options: CourseOptions;
}

/** An unknown label usually has one replacement, so its courses start selected. */
function buildDefaultValues({ kind, label, courseIds }: CourseProblemGroup): CourseFixInput {
  switch (kind) {
    case 'noMeeting':
      return { courseIds: [], fix: { kind, label: '', periodLabel: '', dayType: null } };
    case 'unknownPeriod':
      return { courseIds, fix: { kind, label, periodLabel: '' } };
    case 'unknownDayType':
      return { courseIds, fix: { kind, label, dayType: '' } };
    case 'missingPeriodGroup':
      return { courseIds: [], fix: { kind, label, periodGroup: '' } };
  }
}

export function CourseFixForm({ group, options }: CourseFixFormProps): ReactElement {
  const { t } = useTranslation('adminCourses');
  const { formatTitle, formatSummary, formatProblem } = useCourseFormatters();
  const closeWithToast = useCloseWithToast();
  const bottomInset = useBottomInset();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(courseEndpoints.listCourses, {
    query: { search, problemKind: group.kind, problemLabel: group.label },
  });
  const fixCourses = useApiMutation(courseEndpoints.fixCourses);
  const form = useZodForm(courseFixInputSchema, buildDefaultValues(group));
  const submission = useFormSubmit(form, handleSubmit);
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const selectedIds = useWatch({ control: form.control, name: 'courseIds' });
  const hasSelection = selectedIds.length > 0;

  useDiscardConfirmation(isDirty, submission.isActionRunning);
  useBackNavigationLock(submission.isSubmitting);

  async function handleSubmit(body: CourseFixInput): Promise<void> {
    await fixCourses.mutateAsync({ body });
    closeWithToast(t('problems.fixed', { count: body.courseIds.length }));
  }

  function setSelectedIds(courseIds: string[]): void {
    form.setValue('courseIds', courseIds, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function selectAllCourses(): void {
    setSelectedIds(search.trim() === '' ? group.courseIds : (query.data ?? []).map(({ id }) => id));
  }

  return (
    <View className="flex-1" style={{ paddingBottom: bottomInset }}>
      <PagedList
        query={query}
        header={
          <>
            <Text variant="section">{formatProblem(group)}</Text>
            <CourseFixFields control={form.control} problem={group} options={options} />
          </>
        }
        search={{ label: t('list.search'), value: search, onChangeText: setSearch }}
        getItemKey={(course) => course.id}
        renderItem={(course) => (
          <CheckRow
            role="checkbox"
            title={formatTitle(course)}
            subtitle={formatSummary(course)}
            isChecked={selectedIds.includes(course.id)}
            onPress={() => setSelectedIds(toggleValue(selectedIds, course.id))}
          />
        )}
        emptyState={<NoProblemsState />}
      />
      <View className="border-t border-surface px-4 pb-3">
        <View className="-mr-4 flex-row items-center">
          <Text variant="secondary" className="flex-1">
            {t('problems.selectedCount', {
              selectedCount: selectedIds.length,
              totalCount: group.courseIds.length,
            })}
          </Text>
          <Button
            variant="text"
            className="shrink"
            label={t(hasSelection ? 'problems.selectNone' : 'problems.selectAll')}
            onPress={hasSelection ? () => setSelectedIds([]) : selectAllCourses}
          />
        </View>
        <SubmitButton label={t(`problems.actions.${group.kind}`)} submission={submission} />
      </View>
    </View>
  );
}
