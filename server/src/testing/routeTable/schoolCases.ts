import { importEndpoints } from '@bellpack/domain/api/imports';
import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import { memberEndpoints } from '@bellpack/domain/api/members';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { slipEndpoints } from '@bellpack/domain/api/slips';

import { joinCodes } from '../../db/schema/memberships';
import { getSchool } from '../../services/calendar/loadSchoolCalendar';
import { buildImportRequest } from '../importClient';
import { buildOneRosterFiles } from '../importFiles';
import { ADMINS, defineCase } from './routeCase';
import { PNG_BYTES } from './routeFixture';

const JOIN_CODE_LIMITS = { validThrough: '2027-01-15', maxUses: 20 };

function buildRosterImportRequest() {
  return buildImportRequest('roster', buildOneRosterFiles());
}

export const schoolCases = [
  defineCase(schoolEndpoints.getSchoolSettings, ADMINS),
  defineCase(schoolEndpoints.updateSchoolSettings, ADMINS, async ({ context }) => {
    const { name, helplines, version } = await getSchool(context);
    return { body: { name, helplines, version, timezone: 'America/Chicago', regionCode: 'TX' } };
  }),
  defineCase(schoolEndpoints.setSchoolLogo, ADMINS, () => ({ body: PNG_BYTES })),
  defineCase(schoolEndpoints.deleteSchoolLogo, ADMINS),
  defineCase(schoolEndpoints.getSetupChecklist, ADMINS),
  defineCase(schoolEndpoints.listAuditLog, ADMINS),

  defineCase(memberEndpoints.listMembers, ADMINS),
  defineCase(memberEndpoints.getMember, ADMINS),
  defineCase(memberEndpoints.promoteMember, ADMINS),
  defineCase(memberEndpoints.demoteMember, ADMINS, ({ secondAdmin }) => ({
    params: { membershipId: secondAdmin.membershipId },
  })),
  defineCase(memberEndpoints.removeMember, ADMINS),
  defineCase(memberEndpoints.allowRejoin, ADMINS, ({ callers }) => ({
    params: { membershipId: callers.formerMember.membershipId },
  })),

  defineCase(joinCodeEndpoints.listJoinCodes, ADMINS),
  defineCase(joinCodeEndpoints.getJoinCode, ADMINS),
  defineCase(joinCodeEndpoints.createJoinCode, ADMINS, () => ({
    body: { role: 'parent', ...JOIN_CODE_LIMITS },
  })),
  defineCase(joinCodeEndpoints.updateJoinCode, ADMINS, async ({ params, getVersion }) => ({
    body: { ...JOIN_CODE_LIMITS, version: await getVersion(joinCodes.id, params.joinCodeId) },
  })),
  defineCase(joinCodeEndpoints.revokeJoinCode, ADMINS),
  defineCase(joinCodeEndpoints.deleteJoinCode, ADMINS),

  defineCase(importEndpoints.previewImport, ADMINS, buildRosterImportRequest),
  defineCase(importEndpoints.applyImport, ADMINS, buildRosterImportRequest),
  defineCase(importEndpoints.getImportProgress, ADMINS),
  defineCase(slipEndpoints.createSlips, ADMINS, () => ({
    body: { grade: 9, isUnclaimedOnly: false, language: 'en' },
  })),
];
