import type { CalendarDay } from '@bellpack/domain/models/calendar';
import type { SchoolEvent } from '@bellpack/domain/models/event';
import {
  ALL_DAY_EVENT_REMINDER_TIME,
  buildEventReminder,
  EVENT_LEAD_MINUTES,
} from '@bellpack/domain/reminders/schoolReminders';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../components/lists/ListSection';
import { ReminderSwitchRow } from '../../components/lists/ReminderSwitchRow';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useNow } from '../../hooks/useNow';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';

interface EventReminderSectionProps {
  event: SchoolEvent;
  calendarDays: CalendarDay[];
}

/** Renders nothing once the reminder's time has passed. */
export function EventReminderSection({
  event,
  calendarDays,
}: EventReminderSectionProps): ReactElement | null {
  const { t } = useTranslation('events');
  const { formatShortDate, formatTime } = useFormatters();
  const { schoolData, personalData } = useActiveSchool();
  const saveSchoolMutation = useSchoolMutation();
  const now = useNow('minute');

  const { date, fireAt } = buildEventReminder(schoolData.school, event);
  if (fireAt <= now) return null;
  const isSuppressed = resolveSchoolDay({ ...schoolData, calendarDays }, date).status === 'closed';
  const hint = event.allDay
    ? t('detail.allDayHint', { time: formatTime(ALL_DAY_EVENT_REMINDER_TIME) })
    : t('detail.timedHint', { minuteCount: EVENT_LEAD_MINUTES });

  return (
    <ListSection footer={isSuppressed ? t('detail.noSchool', { date: formatShortDate(date) }) : undefined}>
      <ReminderSwitchRow
        kind="event"
        icon={isSuppressed ? 'bell-off-outline' : 'bell-outline'}
        title={t('detail.remind')}
        subtitle={isSuppressed ? undefined : hint}
        value={personalData.reminderEventIds.includes(event.id)}
        onValueChange={(remind) =>
          saveSchoolMutation({ type: 'setEventReminder', eventId: event.id, remind })
        }
      />
    </ListSection>
  );
}
