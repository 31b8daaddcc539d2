import { AnnouncementReportScreen } from '../../screens/adminAnnouncements/AnnouncementReportScreen';
import { EditAnnouncementScreen } from '../../screens/adminAnnouncements/EditAnnouncementScreen';
import { NewAnnouncementScreen } from '../../screens/adminAnnouncements/NewAnnouncementScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminAnnouncementParamList = {
  NewAnnouncement: undefined;
  EditAnnouncement: { announcementId: string };
  AnnouncementReport: { announcementId: string };
};

export const adminAnnouncementRoutes: RouteRegistry<AdminAnnouncementParamList> = {
  NewAnnouncement: { component: NewAnnouncementScreen, titleKey: 'adminAnnouncements:add' },
  EditAnnouncement: { component: EditAnnouncementScreen, titleKey: 'adminAnnouncements:editTitle' },
  AnnouncementReport: { component: AnnouncementReportScreen, titleKey: 'adminAnnouncements:reportTitle' },
};
