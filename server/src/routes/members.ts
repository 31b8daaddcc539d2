import { memberEndpoints } from '@bellpack/domain/api/members';

import { defineRoute } from '../http/route';
import { getMember, listMembers } from '../services/members/memberQueries';

export const memberRoutes = [
  defineRoute('admin', memberEndpoints.listMembers, (context, { query }) => listMembers(context, query)),
  defineRoute('admin', memberEndpoints.getMember, (context, { params }) =>
    getMember(context, params.membershipId),
  ),
];
