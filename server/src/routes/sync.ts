import { syncEndpoints } from '@bellpack/domain/api/sync';

import { defineRoute } from '../http/route';
import { getImage } from '../services/images/getImage';
import { saveAccountMutation } from '../services/mutations/saveAccountMutation';
import { saveSchoolMutation } from '../services/mutations/saveSchoolMutation';
import { getCalendarRange } from '../services/sync/buildSchoolData';
import { getAccount } from '../services/sync/getAccount';
import { getPersonalDataDocument, getSchoolDataDocument } from '../services/sync/syncDocuments';

export const syncRoutes = [
  defineRoute('user', syncEndpoints.getAccount, (context) => getAccount(context, context.userId)),
  defineRoute('member', syncEndpoints.getSchoolData, getSchoolDataDocument),
  defineRoute('member', syncEndpoints.getPersonalData, getPersonalDataDocument),
  defineRoute('member', syncEndpoints.getCalendarRange, (context, { query }) =>
    getCalendarRange(context, query),
  ),
  defineRoute('member', syncEndpoints.getImage, (context, { params }) => getImage(context, params.imageId)),
  defineRoute('user', syncEndpoints.applyAccountMutation, (context, { body }) =>
    saveAccountMutation(context, body.mutationId, body.mutation),
  ),
  defineRoute('member', syncEndpoints.applySchoolMutation, (context, { body }) =>
    saveSchoolMutation(context, body.mutationId, body.mutation),
  ),
];
