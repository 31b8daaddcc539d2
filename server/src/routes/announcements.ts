import { announcementEndpoints } from '@bellpack/domain/api/announcements';

import { defineRoute } from '../http/route';
import { getAnnouncementReport, listAnnouncements } from '../services/announcements/announcementQueries';
import { getAudienceSummary } from '../services/announcements/audience';
import { getInboxItem, listInbox } from '../services/announcements/listInbox';
import {
  createAnnouncement,
  deleteAnnouncement,
  retryAnnouncement,
  updateAnnouncement,
} from '../services/announcements/manageAnnouncements';

export const announcementRoutes = [
  defineRoute('member', announcementEndpoints.listInbox, (context, { query }) =>
    listInbox(context, query.offset),
  ),
  defineRoute('member', announcementEndpoints.getInboxItem, (context, { params }) =>
    getInboxItem(context, params.announcementId),
  ),
  defineRoute('admin', announcementEndpoints.getAudienceSummary, getAudienceSummary),
  defineRoute('admin', announcementEndpoints.listAnnouncements, (context, { query }) =>
    listAnnouncements(context, query),
  ),
  defineRoute('admin', announcementEndpoints.createAnnouncement, (context, { body }) =>
    createAnnouncement(context, body),
  ),
  defineRoute('admin', announcementEndpoints.getAnnouncementReport, (context, { params }) =>
    getAnnouncementReport(context, params.announcementId),
  ),
  defineRoute('admin', announcementEndpoints.updateAnnouncement, (context, { params, body }) =>
    updateAnnouncement(context, params.announcementId, body),
  ),
  defineRoute('admin', announcementEndpoints.retryAnnouncement, (context, { params }) =>
    retryAnnouncement(context, params.announcementId),
  ),
  defineRoute('admin', announcementEndpoints.deleteAnnouncement, (context, { params }) =>
    deleteAnnouncement(context, params.announcementId),
  ),
];
