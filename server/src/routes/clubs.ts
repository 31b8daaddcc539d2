import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { clubEndpoints } from '@bellpack/domain/api/clubs';

import { defineRoute } from '../http/route';
import { getManagedClub, listClubMembers, listClubs } from '../services/clubs/clubQueries';
import { createClub, deleteClub, updateClub } from '../services/clubs/clubWrites';
import { contactClub, replyToClubThread } from '../services/clubs/sendMessages';
import { getClubThread, listInboxThreads, listSchoolThreads } from '../services/clubs/threadQueries';

// Access to the `member` routes depends on the club or thread, so their services check it.
export const clubRoutes = [
  defineRoute('admin', clubEndpoints.listClubs, (context, { query }) => listClubs(context, query)),
  defineRoute('admin', clubEndpoints.createClub, (context, { body }) => createClub(context, body)),
  defineRoute('admin', clubEndpoints.deleteClub, (context, { params }) => deleteClub(context, params.clubId)),
  defineRoute('member', clubEndpoints.getClub, (context, { params }) =>
    getManagedClub(context, params.clubId),
  ),
  defineRoute('member', clubEndpoints.updateClub, (context, { params, body }) =>
    updateClub(context, params.clubId, body),
  ),
  defineRoute('member', clubEndpoints.listClubMembers, (context, { params, query }) =>
    listClubMembers(context, params.clubId, query),
  ),
  defineRoute('admin', clubMessageEndpoints.listSchoolThreads, (context, { query }) =>
    listSchoolThreads(context, query),
  ),
  defineRoute('member', clubMessageEndpoints.listInboxThreads, (context, { query }) =>
    listInboxThreads(context, query),
  ),
  defineRoute('member', clubMessageEndpoints.getClubThread, (context, { params }) =>
    getClubThread(context, params.threadId),
  ),
  defineRoute('member', clubMessageEndpoints.contactClub, (context, { params, body }) =>
    contactClub(context, params.clubId, body),
  ),
  defineRoute('member', clubMessageEndpoints.replyToClubThread, (context, { params, body }) =>
    replyToClubThread(context, params.threadId, body),
  ),
];
