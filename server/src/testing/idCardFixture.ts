import { idCardEndpoints } from '@bellpack/domain/api/idCards';

import { createRosterFixture } from './rosterFixture';
import type { TestServer } from './testServer';

export const CARD_INPUT = { barcodeValue: null, validThrough: '2027-12-17' };

/** In Riverside High, the four students and one of the eight teachers have a card. */
export async function createIdCardFixture(server: TestServer) {
  const fixture = await createRosterFixture(server);
  const studentId = fixture.getId('Maya Torres');

  function callCardEndpoint(name: keyof typeof idCardEndpoints, body?: object, rosterEntryId = studentId) {
    return fixture.admin.callEndpoint(idCardEndpoints[name], { params: { rosterEntryId }, body });
  }

  return {
    ...fixture,
    studentId,
    teacherWithoutCardId: fixture.school.unclaimedTeacher.rosterEntryId,
    callCardEndpoint,
    getStudentCard: async () => (await fixture.student.getPersonalData()).idCard,
    /** Makes 2027-01-12 the last day of the student's card, then sets the clock to the next local midnight. */
    async expireStudentCard() {
      await callCardEndpoint('updateIdCard', { ...CARD_INPUT, validThrough: '2027-01-12', version: 1 });
      server.clock.setNow('2027-01-13T08:00:00Z');
    },
  };
}

export type IdCardFixture = Awaited<ReturnType<typeof createIdCardFixture>>;
