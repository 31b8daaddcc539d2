import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { idCardEndpoints, type IdCardInput } from '@bellpack/domain/api/idCards';

import { launchAppAs } from './launchApp';
import { pressControl } from './screenActions';
import { createClient } from './testServer';

export function getStudentParams(school: SampleSchool) {
  return { rosterEntryId: school.student.rosterEntryId! };
}

export async function launchIdCardTab(user: { token: string }) {
  const phone = await launchAppAs(user);
  await pressControl('ID Card');
  return phone;
}

export function updateStudentCard(school: SampleSchool, changes: Partial<IdCardInput>) {
  return createClient(school.admin).callEndpoint(idCardEndpoints.updateIdCard, {
    params: getStudentParams(school),
    body: { barcodeValue: null, validThrough: '2027-06-30', version: 1, ...changes },
  });
}

export function revokeStudentCard(school: SampleSchool) {
  return createClient(school.admin).callEndpoint(idCardEndpoints.revokeIdCard, {
    params: getStudentParams(school),
  });
}
