// A test's own transaction stands for the other party's request, so that it can pause between statements.
import { beforeEach, describe, expect, it } from 'vitest';

import { beginTransaction } from '../testing/databaseFaults';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
let school, student;

beforeEach(async () => {
  school = await server.createSchool();
  student = server.createClient(school.student);
});

/** Commits `statement` while the request waits for its lock. Returns the response body or the error. */
async function raceWithStatement(statement: string, id: string, sendRequest: () => Promise<unknown>) {
  const transaction = await beginTransaction(server.databaseUrl);
  await transaction.runQuery(`${statement} where id = $1`, [id]);
  const outcomePromise = sendRequest().catch((error) => error);
  await transaction.waitForBlockedQuery();
  await transaction.commitTransaction();
  return outcomePromise;
}

const joinClub = () =>
  student.sendMutation({ type: 'setClubMembership', clubId: school.ids['Chess Club'], isMember: true });

describe('a record that is deleted after the request has read it', () => {
  it('refuses to join the club', async () => {
    const outcome = await raceWithStatement('delete from clubs', school.ids['Chess Club'], joinClub);

    expect(outcome).toMatchObject({ code: 'not_found' });
  });

  it('refuses a reminder for the event', async () => {
    const eventId = school.ids['Book fair'];

    const outcome = await raceWithStatement('delete from events', eventId, () =>
      student.sendMutation({ type: 'setEventReminder', eventId, remind: true }),
    );

    expect(outcome).toMatchObject({ code: 'not_found' });
  });

  it("refuses an edit of the course's entry", async () => {
    const [course] = (await student.getPersonalData()).courses;
    const updates = [{ entryId: course.meetings[0].id, isGenerated: true, patch: { room: '9' } }];

    const outcome = await raceWithStatement('delete from courses', course.id, () =>
      student.sendMutation({ type: 'updateEntries', updates }),
    );

    expect(outcome).toMatchObject({ code: 'not_found' });
  });

  it('marks the remaining announcements as read', async () => {
    const announcementIds = [
      school.ids['North lot closed this week'],
      school.ids['Course requests are open'],
    ];

    await raceWithStatement('delete from announcements', announcementIds[0], () =>
      student.sendMutation({ type: 'markAnnouncementsRead', announcementIds }),
    );

    expect((await student.getPersonalData()).readAnnouncementIds).toEqual([announcementIds[1]]);
  });

  it("ends the account's session", async () => {
    const outcome = await raceWithStatement('delete from users', school.student.userId, () =>
      student.registerDevice(),
    );

    expect(outcome).toMatchObject({ code: 'unauthenticated' });
  });
});

it('refuses the mutation of a member who is removed after its authorization', async () => {
  const statement = `update memberships set status = 'left', roles = '{}'`;

  const outcome = await raceWithStatement(statement, school.student.membershipId, joinClub);

  expect(outcome).toMatchObject({ code: 'forbidden' });
});

it('completes a request that PostgreSQL aborts to end a deadlock', async () => {
  await server.context.pool.query(`
    create sequence attempt_numbers;
    create function fail_first_attempt() returns trigger language plpgsql as $$ begin
      if nextval('attempt_numbers') = 1 then raise deadlock_detected; end if;
      return new;
    end $$;
    create trigger deadlock before insert on club_members for each row execute function fail_first_attempt()`);

  await joinClub();

  const { clubMemberships } = await student.getPersonalData();
  expect(clubMemberships).toContainEqual({ clubId: school.ids['Chess Club'], remind: true });
});
