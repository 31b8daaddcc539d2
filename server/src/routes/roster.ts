import { rosterEndpoints } from '@bellpack/domain/api/roster';

import { defineRoute } from '../http/route';
import { getRosterOverview } from '../services/roster/getRosterOverview';
import { issueRosterCode, resetClaim, unlinkParent } from '../services/roster/rosterAccess';
import { getRosterEntry, listRosterEntries } from '../services/roster/rosterQueries';
import {
  createRosterEntry,
  deactivateRosterEntry,
  deleteRosterEntry,
  reactivateRosterEntry,
  updateRosterEntry,
} from '../services/roster/rosterWrites';

export const rosterRoutes = [
  defineRoute('admin', rosterEndpoints.getRosterOverview, getRosterOverview),
  defineRoute('admin', rosterEndpoints.listRosterEntries, (context, { query }) =>
    listRosterEntries(context, query),
  ),
  defineRoute('admin', rosterEndpoints.getRosterEntry, (context, { params }) =>
    getRosterEntry(context, params.rosterEntryId),
  ),
  defineRoute('admin', rosterEndpoints.createRosterEntry, (context, { body }) =>
    createRosterEntry(context, body),
  ),
  defineRoute('admin', rosterEndpoints.updateRosterEntry, (context, { params, body }) =>
    updateRosterEntry(context, params.rosterEntryId, body),
  ),
  defineRoute('admin', rosterEndpoints.deactivateRosterEntry, (context, { params }) =>
    deactivateRosterEntry(context, params.rosterEntryId),
  ),
  defineRoute('admin', rosterEndpoints.reactivateRosterEntry, (context, { params }) =>
    reactivateRosterEntry(context, params.rosterEntryId),
  ),
  defineRoute('admin', rosterEndpoints.deleteRosterEntry, (context, { params }) =>
    deleteRosterEntry(context, params.rosterEntryId),
  ),
  defineRoute('admin', rosterEndpoints.issueRosterCode, (context, { params, body }) =>
    issueRosterCode(context, params.rosterEntryId, body.kind),
  ),
  defineRoute('admin', rosterEndpoints.resetClaim, (context, { params }) => resetClaim(context, params)),
  defineRoute('admin', rosterEndpoints.unlinkParent, (context, { params }) => unlinkParent(context, params)),
];
