import { memberEndpoints } from '@bellpack/domain/api/members';

import { defineRoute } from '../http/route';
import { getMember, listMembers } from '../services/members/memberQueries';
import { allowRejoin, demoteMember, promoteMember, removeMember } from '../services/members/memberWrites';

export const memberRoutes = [
  defineRoute('admin', memberEndpoints.listMembers, (context, { query }) => listMembers(context, query)),
  defineRoute('admin', memberEndpoints.getMember, (context, { params }) =>
    getMember(context, params.membershipId),
  ),
  defineRoute('admin', memberEndpoints.promoteMember, (context, { params }) =>
    promoteMember(context, params.membershipId),
  ),
  defineRoute('admin', memberEndpoints.demoteMember, (context, { params }) =>
    demoteMember(context, params.membershipId),
  ),
  defineRoute('admin', memberEndpoints.removeMember, (context, { params }) =>
    removeMember(context, params.membershipId),
  ),
  defineRoute('admin', memberEndpoints.allowRejoin, (context, { params }) =>
    allowRejoin(context, params.membershipId),
  ),
];
