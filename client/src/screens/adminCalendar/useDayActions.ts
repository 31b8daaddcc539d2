import { type AdminCalendar, calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { DayEdit } from '@bellpack/domain/calendar/calendarInputs';
import { filterDaysByRange } from '@bellpack/domain/calendar/openDays';
import type { DateRange } from '@bellpack/domain/time/calendarDate';
import { useTranslation } from 'react-i18next';

import type { DestructiveAction } from '../../components/forms/FormScreen';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

interface DayActions {
  saveEdit: (edit: DayEdit) => Promise<void>;
  /** Returns the `destructiveAction` of a form that edits `range`. */
  buildResetAction: (range: DateRange) => DestructiveAction;
}

/** Both actions are refused if the edited dates no longer match `calendar`, and close the screen on success. */
export function useDayActions(calendar: AdminCalendar): DayActions {
  const { t } = useTranslation(['adminCalendar', 'common']);
  const { formatDateRange } = useFormatters();
  const closeWithToast = useCloseWithToast();
  const editDays = useApiMutation(calendarEndpoints.editCalendarDays);
  const clearDays = useApiMutation(calendarEndpoints.clearCalendarDays);

  async function saveEdit(edit: DayEdit): Promise<void> {
    await editDays.mutateAsync({
      body: { ...edit, expectedDays: filterDaysByRange(calendar.calendarDays, edit) },
    });
    closeWithToast(t('common:saved'));
  }

  async function resetRange(range: DateRange): Promise<void> {
    await clearDays.mutateAsync({
      body: { ...range, expectedDays: filterDaysByRange(calendar.calendarDays, range) },
    });
    closeWithToast(t('days.resetDone'));
  }

  function buildResetAction(range: DateRange): DestructiveAction {
    return {
      label: t('days.reset'),
      confirmation: {
        title: t('days.resetTitle', { dates: formatDateRange(range) }),
        message: t('days.resetMessage'),
        confirmLabel: t('days.resetConfirm'),
      },
      onConfirm: () => resetRange(range),
    };
  }

  return { saveEdit, buildResetAction };
}
