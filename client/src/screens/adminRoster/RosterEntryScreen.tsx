import { type RosterCourse, rosterEndpoints, type RosterEntryDetail } from '@bellpack/domain/api/roster';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { AvatarHeading } from '../../components/display/AvatarHeading';
import { ColorBar } from '../../components/display/ColorBar';
import { Banner } from '../../components/feedback/Banner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { useRosterDetails } from '../../formatting/useRosterDetails';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { AccountSection } from './AccountSection';
import { AddToCourseButton } from './AddToCourseButton';
import { ParentsSection } from './ParentsSection';
import { StatusSection } from './StatusSection';

export function RosterEntryScreen({ navigation, route }: AdminScreenProps<'RosterEntry'>): ReactElement {
  const { t } = useTranslation('adminRoster');
  const { formatRole } = useFormatters();
  const { formatTitle, formatMeetings, formatEnrollmentDates } = useCourseFormatters();
  const formatDetails = useRosterDetails();
  const query = useApiQuery(rosterEndpoints.getRosterEntry, { params: route.params });

  function renderCourse(course: RosterCourse): ReactElement {
    return (
      <ListRow
        leading={<ColorBar color={selectColor(course.id)} />}
        title={formatTitle(course)}
        subtitle={joinDetails(formatMeetings(course.meetings), formatEnrollmentDates(course))}
        onPress={() => navigation.navigate('AdminCourse', { courseId: course.id })}
      />
    );
  }

  function renderEntry(entry: RosterEntryDetail): ReactElement {
    const { id, role, active } = entry;
    return (
      <>
        <ScreenHeader title={formatRole(role)}>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel={t(`${role}.edit`)}
            onPress={() => navigation.navigate('EditRosterEntry', { role, rosterEntryId: id })}
          />
        </ScreenHeader>
        <GroupedList
          header={
            <View className="gap-4">
              <AvatarHeading color={selectColor(id)} name={entry.name} details={formatDetails(entry)} />
              {!active && <Banner tone="warning" message={t('status.inactiveBanner')} />}
              <AccountSection entry={entry} />
              {role === 'student' && <ParentsSection entry={entry} />}
            </View>
          }
          sections={[{ title: t('courses.title'), items: entry.courses }]}
          getItemKey={(course) => course.id}
          renderItem={renderCourse}
          footer={
            <>
              {entry.courses.length === 0 && (
                <ListSection title={t('courses.title')}>
                  <ListRow icon="book-open-outline" title={t('courses.empty')} />
                </ListSection>
              )}
              {active && role === 'student' && <AddToCourseButton entry={entry} />}
              <StatusSection entry={entry} />
            </>
          }
          onRefresh={query.refetch}
        />
      </>
    );
  }

  return <QueryContent query={query}>{renderEntry}</QueryContent>;
}
