import { idCardEndpoints } from '@bellpack/domain/api/idCards';

import { defineRoute } from '../http/route';
import { getCardholder, listCardholders } from '../services/idCards/cardholderQueries';
import {
  deleteIdCard,
  issueIdCard,
  reissueIdCard,
  revokeIdCard,
  setIdPhoto,
  updateIdCard,
} from '../services/idCards/idCardWrites';
import { issueAllIdCards, previewBulkIssue } from '../services/idCards/issueAllIdCards';

export const idCardRoutes = [
  defineRoute('admin', idCardEndpoints.listCardholders, (context, { query }) =>
    listCardholders(context, query),
  ),
  defineRoute('admin', idCardEndpoints.previewBulkIssue, (context, { body }) =>
    previewBulkIssue(context, body),
  ),
  defineRoute('admin', idCardEndpoints.issueAllIdCards, (context, { body }) =>
    issueAllIdCards(context, body),
  ),
  defineRoute('admin', idCardEndpoints.getCardholder, (context, { params }) =>
    getCardholder(context, params.rosterEntryId),
  ),
  defineRoute('admin', idCardEndpoints.issueIdCard, (context, { params, body }) =>
    issueIdCard(context, params.rosterEntryId, body),
  ),
  defineRoute('admin', idCardEndpoints.updateIdCard, (context, { params, body }) =>
    updateIdCard(context, params.rosterEntryId, body),
  ),
  defineRoute('admin', idCardEndpoints.revokeIdCard, (context, { params }) =>
    revokeIdCard(context, params.rosterEntryId),
  ),
  defineRoute('admin', idCardEndpoints.reissueIdCard, (context, { params, body }) =>
    reissueIdCard(context, params.rosterEntryId, body),
  ),
  defineRoute('admin', idCardEndpoints.deleteIdCard, (context, { params }) =>
    deleteIdCard(context, params.rosterEntryId),
  ),
  defineRoute('admin', idCardEndpoints.setIdPhoto, (context, { params, body }) =>
    setIdPhoto(context, params.rosterEntryId, body),
  ),
  defineRoute('admin', idCardEndpoints.deleteIdPhoto, (context, { params }) =>
    setIdPhoto(context, params.rosterEntryId, null),
  ),
];
