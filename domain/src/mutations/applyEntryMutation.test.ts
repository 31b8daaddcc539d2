import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { EntryFields, ScheduleEntry } from '../models/scheduleEntry';
import { capturePeriodTiming } from '../schedule/matchPeriods';
import { entryPatchArbitrary, PROPERTY_TEST_OPTIONS } from '../testing/arbitraries';
import { buildBellSchedule, buildEntryFields, createTestId } from '../testing/builders';
import { applyEntryMutation } from './applyEntryMutation';
import type { EntryMutation, EntryTarget } from './entryMutations';

const generated = { entryId: createTestId(), isGenerated: true };
const personal = { entryId: createTestId(), isGenerated: false };
const periodTwoTiming = capturePeriodTiming([buildBellSchedule()], { periodLabel: '2', periodGroup: null });
const creation: EntryMutation = {
  type: 'createEntry',
  entryId: personal.entryId,
  fields: buildEntryFields(),
};

function buildUpdate(
  target: EntryTarget,
  patch: Partial<EntryFields>,
  schoolTiming = periodTwoTiming,
): EntryMutation {
  return { type: 'updateEntries', updates: [{ ...target, patch, schoolTiming }] };
}

function buildDeletion(target: EntryTarget): EntryMutation {
  return { type: 'deleteEntries', targets: [target] };
}

function applyMutations(...mutations: EntryMutation[]) {
  return mutations.reduce<ScheduleEntry[]>(applyEntryMutation, []);
}

describe('updateEntries', () => {
  it("customizes a meeting and stores the school's times if the room changes", () => {
    const entries = applyMutations(buildUpdate(generated, { room: 'Lab 9' }));

    expect(entries).toMatchObject([
      { isCustomized: true, fields: { room: 'Lab 9', timing: periodTwoTiming } },
    ]);
  });

  it('does not customize a meeting if only color and reminders change', () => {
    const patch = { color: 'red', remindStart: false, remindEnd: true, leadMinutes: 0 } as const;

    const [entry] = applyMutations(buildUpdate(generated, patch));

    expect(entry?.isCustomized).toBe(false);
    expect(entry?.fields).toEqual(patch);
  });

  it('keeps the times of the first customization', () => {
    const laterUpdate = buildUpdate(generated, { title: 'Bio' }, { ...periodTwoTiming, savedTimes: [] });

    const [entry] = applyMutations(buildUpdate(generated, { room: 'Lab 9' }), laterUpdate);

    expect(entry?.fields.timing).toEqual(periodTwoTiming);
  });

  it('gives the same result in either order for patches of different fields', () => {
    const property = fc.property(entryPatchArbitrary, fc.nat(9), (patch, splitIndex) => {
      const first = buildUpdate(generated, Object.fromEntries(Object.entries(patch).slice(0, splitIndex)));
      const second = buildUpdate(generated, Object.fromEntries(Object.entries(patch).slice(splitIndex)));

      expect(applyMutations(first, second)).toEqual(applyMutations(second, first));
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('deleteEntries', () => {
  it('keeps a meeting hidden after a later patch', () => {
    const entries = applyMutations(buildDeletion(generated), buildUpdate(generated, { room: 'Lab 9' }));

    expect(entries).toMatchObject([{ deleted: true, isCustomized: false }]);
  });

  it('keeps a personal entry removed after a later patch', () => {
    expect(
      applyMutations(creation, buildDeletion(personal), buildUpdate(personal, { room: 'Lab 9' })),
    ).toEqual([]);
  });
});

describe('restoreSchoolTimes', () => {
  it("removes a meeting's timing and keeps its other edits", () => {
    const [entry] = applyMutations(buildUpdate(generated, { room: 'Lab 9' }), {
      type: 'restoreSchoolTimes',
      entryIds: [generated.entryId],
    });

    expect(entry?.fields).toEqual({ room: 'Lab 9' });
  });

  it('leaves a personal entry unchanged', () => {
    const entries = applyMutations(creation, { type: 'restoreSchoolTimes', entryIds: [personal.entryId] });

    expect(entries).toEqual(applyMutations(creation));
  });
});

describe('resetSchedule', () => {
  it('removes overrides and personal entries', () => {
    expect(applyMutations(creation, buildDeletion(generated), { type: 'resetSchedule' })).toEqual([]);
  });
});

describe('any mutation', () => {
  const targetArbitrary = fc.constantFrom(generated, personal);
  const mutationArbitrary = fc.oneof(
    fc.constant(creation),
    fc.tuple(targetArbitrary, entryPatchArbitrary).map(([target, patch]) => buildUpdate(target, patch)),
    targetArbitrary.map(buildDeletion),
    targetArbitrary.map(({ entryId }): EntryMutation => ({
      type: 'restoreSchoolTimes',
      entryIds: [entryId],
    })),
  );

  it('is idempotent', () => {
    const property = fc.property(fc.array(mutationArbitrary), mutationArbitrary, (history, mutation) => {
      expect(applyMutations(...history, mutation, mutation)).toEqual(applyMutations(...history, mutation));
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('restoreDeletedEntries', () => {
  const restoration: EntryMutation = {
    type: 'restoreDeletedEntries',
    entryIds: [generated.entryId, personal.entryId],
  };

  it('restores a meeting without the patches that followed its deletion', () => {
    const entries = applyMutations(
      buildUpdate(generated, { room: 'Lab 9' }),
      buildDeletion(generated),
      buildUpdate(generated, { room: 'Gym' }),
      restoration,
    );

    expect(entries).toMatchObject([{ deleted: false, fields: { room: 'Lab 9' } }]);
  });

  it('does not restore a personal entry', () => {
    expect(applyMutations(creation, buildDeletion(personal), restoration)).toEqual([]);
  });
});
