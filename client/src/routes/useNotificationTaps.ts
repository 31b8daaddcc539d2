import type { NotificationData } from '@bellpack/domain/links/notificationData';
import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/feedback/showToast';
import { useServices } from '../providers/ServicesProvider';
import { prepareNotificationTarget } from '../services/reminders/prepareNotificationTarget';
import { type AppStage, selectActiveSchoolId, selectAppStage } from '../services/store/selectors';
import { navigationRef } from './navigation';
import type { AppParamList } from './paramLists';

type AppRoute = {
  [Name in keyof AppParamList]: { name: Name; params: AppParamList[Name] };
}[keyof AppParamList];

function getItemRoute(data: NotificationData): AppRoute | null {
  switch (data.type) {
    case 'class':
      return { name: 'ClassDetail', params: { entryId: data.entryId, date: data.date } };
    case 'club':
      return { name: 'ClubDetail', params: { clubId: data.clubId } };
    case 'event':
      return { name: 'EventDetail', params: { eventId: data.eventId } };
    case 'announcement':
      return { name: 'AnnouncementDetail', params: { announcementId: data.announcementId } };
    case 'clubMessage':
      return { name: 'ClubThread', params: { threadId: data.threadId } };
    case 'sync':
      return null;
  }
}

/** Opens the item of a tapped notification. The adapter keeps an earlier tap until `stage` is `ready`. */
export function useNotificationTaps(stage: AppStage): void {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { notifications } = services.adapters;

  const openTappedItem = useEffectEvent(async (data: NotificationData) => {
    const previousSchoolId = selectActiveSchoolId(services.store.getState());
    if (!(await prepareNotificationTarget(services, data))) {
      showToast(t('schoolUnavailable'), 'error');
      return;
    }

    const route = getItemRoute(data);
    if (!route || selectAppStage(services.store.getState()) !== 'ready' || !navigationRef.isReady()) return;
    // After a switch, the open screens would show items of the previous school.
    if (data.schoolId === previousSchoolId) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    } else {
      navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, route] });
    }
  });

  useEffect(() => {
    if (stage !== 'ready') return undefined;
    return notifications.addTapListener((data) => void openTappedItem(data));
  }, [notifications, stage]);
}
