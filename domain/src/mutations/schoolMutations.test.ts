import { describe, expect, it } from 'vitest';

import { buildPersonalData, createTestId } from '../testing/builders';
import { applySchoolMutation } from './schoolMutations';

const clubId = createTestId();
const threadId = createTestId();
const eventId = createTestId();

describe('applySchoolMutation', () => {
  it('joins a club with its reminder on', () => {
    const data = applySchoolMutation(buildPersonalData(), {
      type: 'setClubMembership',
      clubId,
      isMember: true,
    });

    expect(data.clubMemberships).toEqual([{ clubId, remind: true }]);
  });

  it('keeps the reminder choice if a member joins again', () => {
    const joinedData = buildPersonalData({ clubMemberships: [{ clubId, remind: false }] });

    const data = applySchoolMutation(joinedData, { type: 'setClubMembership', clubId, isMember: true });

    expect(data.clubMemberships).toEqual([{ clubId, remind: false }]);
  });

  it('leaves a club', () => {
    const joinedData = buildPersonalData({ clubMemberships: [{ clubId, remind: true }] });

    const data = applySchoolMutation(joinedData, { type: 'setClubMembership', clubId, isMember: false });

    expect(data.clubMemberships).toEqual([]);
  });

  it('does not join a club by setting its reminder', () => {
    const data = applySchoolMutation(buildPersonalData(), { type: 'setClubReminder', clubId, remind: true });

    expect(data.clubMemberships).toEqual([]);
  });

  it.each([
    [3, 0],
    [2, 1],
  ])('marks %i of 3 messages read and leaves %i threads unread', (messageCount, expectedThreadCount) => {
    const unreadData = buildPersonalData({ unreadClubThreads: [{ threadId, clubId, messageCount: 3 }] });

    const data = applySchoolMutation(unreadData, { type: 'markClubThreadRead', threadId, messageCount });

    expect(data.unreadClubThreads).toHaveLength(expectedThreadCount);
  });

  it('stores an event reminder once', () => {
    const remindedData = buildPersonalData({ reminderEventIds: [eventId] });

    const data = applySchoolMutation(remindedData, { type: 'setEventReminder', eventId, remind: true });

    expect(data.reminderEventIds).toEqual([eventId]);
  });

  it('merges read announcements without duplicates', () => {
    const announcementIds = [createTestId(), createTestId()];
    const partlyReadData = buildPersonalData({ readAnnouncementIds: announcementIds.slice(0, 1) });

    const data = applySchoolMutation(partlyReadData, { type: 'markAnnouncementsRead', announcementIds });

    expect(data.readAnnouncementIds).toEqual(announcementIds);
  });
});
