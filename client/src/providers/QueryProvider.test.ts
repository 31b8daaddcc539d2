import { useQueryClient } from '@tanstack/react-query';

import { renderDataHook } from '../testing/renderDataHook';
import { startStudentPhone } from '../testing/syncFixtures';

it('clears the query cache on sign-out', async () => {
  const { phone } = await startStudentPhone();
  const queryClient = renderDataHook(phone, () => useQueryClient()).result.current;
  queryClient.setQueryData(['roster'], ['Maya Torres']);

  await phone.getServices().session.signOut();

  expect(queryClient.getQueryData(['roster'])).toBeUndefined();
});
