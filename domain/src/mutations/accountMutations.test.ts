import { describe, expect, it } from 'vitest';

import { buildUser } from '../testing/builders';
import { applyAccountMutation } from './accountMutations';

describe('applyAccountMutation', () => {
  it.each([
    [{ type: 'setDisplayName', displayName: 'Maya T.' }, { displayName: 'Maya T.' }],
    [{ type: 'setTheme', theme: 'dark' }, { theme: 'dark' }],
    [{ type: 'setLanguage', language: 'es' }, { language: 'es' }],
  ] as const)('changes only the field of %o', (mutation, expectedChange) => {
    const user = buildUser();

    expect(applyAccountMutation(user, mutation)).toEqual({ ...user, ...expectedChange });
  });

  it('disables a notification kind and keeps the others', () => {
    const user = buildUser({ disabledNotificationKinds: ['club'] });

    const changedUser = applyAccountMutation(user, {
      type: 'setNotificationPreference',
      kind: 'event',
      isEnabled: false,
    });

    expect(changedUser.disabledNotificationKinds).toEqual(['club', 'event']);
  });

  it('enables a disabled notification kind', () => {
    const user = buildUser({ disabledNotificationKinds: ['club'] });

    const changedUser = applyAccountMutation(user, {
      type: 'setNotificationPreference',
      kind: 'club',
      isEnabled: true,
    });

    expect(changedUser.disabledNotificationKinds).toEqual([]);
  });
});
