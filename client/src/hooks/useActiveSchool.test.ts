import { renderDataHook } from '../testing/renderDataHook';
import { flushRendering } from '../testing/screenActions';
import { startStudentPhone } from '../testing/syncFixtures';
import { useActiveSchool } from './useActiveSchool';
import { useAppStage } from './useAppStage';

it('keeps returning the last school after a sign-out', async () => {
  const { phone } = await startStudentPhone();
  const { result } = renderDataHook(phone, () => [useAppStage(), useActiveSchool().schoolData.school.name]);

  await phone.getServices().session.signOut();
  await flushRendering();

  expect(result.current).toEqual(['signedOut', 'Riverside High']);
});
