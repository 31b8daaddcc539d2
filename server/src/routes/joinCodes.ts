import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';

import { defineRoute } from '../http/route';
import { getJoinCode, listJoinCodes } from '../services/joinCodes/joinCodeQueries';
import {
  createJoinCode,
  deleteJoinCode,
  revokeJoinCode,
  updateJoinCode,
} from '../services/joinCodes/joinCodeWrites';

export const joinCodeRoutes = [
  defineRoute('admin', joinCodeEndpoints.listJoinCodes, (context, { query }) =>
    listJoinCodes(context, query),
  ),
  defineRoute('admin', joinCodeEndpoints.getJoinCode, (context, { params }) =>
    getJoinCode(context, params.joinCodeId),
  ),
  defineRoute('admin', joinCodeEndpoints.createJoinCode, (context, { body }) =>
    createJoinCode(context, body),
  ),
  defineRoute('admin', joinCodeEndpoints.updateJoinCode, (context, { params, body }) =>
    updateJoinCode(context, params.joinCodeId, body),
  ),
  defineRoute('admin', joinCodeEndpoints.revokeJoinCode, (context, { params }) =>
    revokeJoinCode(context, params.joinCodeId),
  ),
  defineRoute('admin', joinCodeEndpoints.deleteJoinCode, (context, { params }) =>
    deleteJoinCode(context, params.joinCodeId),
  ),
];
