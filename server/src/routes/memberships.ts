import { membershipEndpoints } from '@bellpack/domain/api/memberships';

import { defineRoute } from '../http/route';
import { claimRosterEntry } from '../services/memberships/claimRosterEntry';
import { completeProfile } from '../services/memberships/completeProfile';
import { leaveSchool } from '../services/memberships/endMembership';
import { joinSchool } from '../services/memberships/joinSchool';
import { linkStudent } from '../services/memberships/linkStudent';
import { requestClaimCode } from '../services/memberships/sendClaimCode';

export const membershipRoutes = [
  defineRoute('user', membershipEndpoints.joinSchool, (context, { body }) => joinSchool(context, body)),
  defineRoute('member', membershipEndpoints.completeProfile, (context, { body }) =>
    completeProfile(context, body),
  ),
  defineRoute('member', membershipEndpoints.claimRosterEntry, (context, { body }) =>
    claimRosterEntry(context, body),
  ),
  defineRoute('member', membershipEndpoints.requestClaimCode, (context, { body }) =>
    requestClaimCode(context, body.studentNumber),
  ),
  defineRoute('member', membershipEndpoints.linkStudent, (context, { body }) =>
    linkStudent(context, body.linkCode),
  ),
  defineRoute('member', membershipEndpoints.leaveSchool, leaveSchool),
];
