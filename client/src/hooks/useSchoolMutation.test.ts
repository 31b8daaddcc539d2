import { showToast } from '../components/feedback/showToast';
import { renderDataHook } from '../testing/renderDataHook';
import { buildEntryCreation, startStudentPhone } from '../testing/syncFixtures';
import { useSchoolMutation } from './useSchoolMutation';

jest.mock('../components/feedback/showToast');

it('confirms an offline edit', async () => {
  const { phone } = await startStudentPhone();
  const { result } = renderDataHook(phone, useSchoolMutation);
  phone.goOffline();

  expect(await result.current(buildEntryCreation('Piano'))).toBe(true);
});

it('explains a full disk instead of confirming the edit', async () => {
  const { phone } = await startStudentPhone();
  const { result } = renderDataHook(phone, useSchoolMutation);
  phone.sqlite.isDiskFull = true;

  const isSaved = await result.current(buildEntryCreation('Piano'));

  expect(isSaved).toBe(false);
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Free up some storage space'), 'error');
});
