import type { Club, ClubMembership } from '@bellpack/domain/models/club';
import { CLUB_LEAD_MINUTES } from '@bellpack/domain/reminders/schoolReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { ReminderSwitchRow } from '../../components/lists/ReminderSwitchRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';

interface ClubMeetingsSectionProps {
  club: Club;
  clubMembership: ClubMembership | undefined;
  isAdvisor: boolean;
}

export function ClubMeetingsSection({
  club,
  clubMembership,
  isAdvisor,
}: ClubMeetingsSectionProps): ReactElement {
  const { t } = useTranslation('clubs');
  const { formatRoom, formatTimeRange, formatWeekday } = useFormatters();
  const saveSchoolMutation = useSchoolMutation();
  const hasMeetings = club.meetings.length > 0;

  function setReminder(remind: boolean): Promise<boolean> {
    if (clubMembership) return saveSchoolMutation({ type: 'setClubReminder', clubId: club.id, remind });
    // The choice is stored on a club membership, so an advisor's first reminder creates one.
    return saveSchoolMutation({ type: 'setClubMembership', clubId: club.id, isMember: true });
  }

  return (
    <ListSection title={t('detail.meetings')}>
      {club.meetings.map((meeting, index) => (
        <ListRow
          key={index}
          icon="clock-outline"
          title={formatWeekday(meeting.weekday)}
          subtitle={joinDetails(formatTimeRange(meeting), formatRoom(meeting.location))}
        />
      ))}
      {!hasMeetings && <ListRow icon="clock-outline" title={t('detail.noMeetings')} />}
      {hasMeetings && (clubMembership || isAdvisor) && (
        <ReminderSwitchRow
          kind="club"
          title={t('detail.remind')}
          subtitle={t('detail.remindHint', { minuteCount: CLUB_LEAD_MINUTES })}
          value={clubMembership?.remind ?? false}
          onValueChange={setReminder}
        />
      )}
    </ListSection>
  );
}
