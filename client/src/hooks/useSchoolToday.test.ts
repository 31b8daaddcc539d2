import { renderDataHook } from '../testing/renderDataHook';
import { flushRendering } from '../testing/screenActions';
import { startStudentPhone } from '../testing/syncFixtures';
import { useSchoolToday } from './useSchoolToday';

it.each([
  ['2027-01-13T07:59:59Z', '2027-01-12'],
  ['2027-01-13T08:00:00Z', '2027-01-13'],
])('at %s returns %s for a school in Los Angeles', async (now, expectedDate) => {
  const { phone } = await startStudentPhone();
  const { result } = renderDataHook(phone, useSchoolToday);

  phone.setNow(now);
  await flushRendering();

  expect(result.current).toBe(expectedDate);
});
