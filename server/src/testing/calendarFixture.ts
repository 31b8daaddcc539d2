import type { SampleName } from '@bellpack/dev/seed/sampleSchool';
import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { syncEndpoints } from '@bellpack/domain/api/sync';
import type { DayEdit } from '@bellpack/domain/calendar/calendarInputs';
import type { ScheduleEntry } from '@bellpack/domain/models/scheduleEntry';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';

import { scheduleEntries } from '../db/schema/scheduleEntries';
import { convertEntryToRow } from '../services/mutations/scheduleEntryRows';
import type { TestServer } from './testServer';

/** Creates a sample school, and returns it with the actions that calendar tests share. */
export async function createCalendarFixture(server: TestServer, sampleName?: SampleName) {
  const school = await server.createSchool(sampleName);
  const admin = server.createClient(school.admin);
  const student = server.createClient(school.student);

  async function listDays(startsOn: string, endsOn = startsOn) {
    return (await admin.callEndpoint(syncEndpoints.getCalendarRange, { query: { startsOn, endsOn } }))
      .calendarDays;
  }

  return {
    school,
    admin,
    student,
    listDays,
    /** Resolves `date` from the student's sync data. */
    resolveDay: async (date: string) => resolveSchoolDay(await student.getSchoolData(), date),
    async editDays(startsOn: string, { endsOn = startsOn, ...edit }: Partial<DayEdit>) {
      const body = {
        startsOn,
        endsOn,
        noSchool: false,
        ...edit,
        expectedDays: await listDays(startsOn, endsOn),
      };
      await admin.callEndpoint(calendarEndpoints.editCalendarDays, { body });
    },
    async insertStudentEntry(entry: ScheduleEntry) {
      await server.db.insert(scheduleEntries).values(convertEntryToRow(entry, school.student.membershipId));
    },
    async hasQueuedSyncPush() {
      const { rowCount } = await server.context.pool.query(
        'select 1 from graphile_worker.jobs where key = $1',
        [`sendSyncPush:${school.schoolId}`],
      );
      return rowCount === 1;
    },
  };
}
