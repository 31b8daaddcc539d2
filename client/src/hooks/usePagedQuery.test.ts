import { memberEndpoints } from '@bellpack/domain/api/members';
import { PAGE_SIZE } from '@bellpack/domain/api/paging';
import { waitFor } from '@testing-library/react-native';

import { renderDataHook } from '../testing/renderDataHook';
import { startHeadlessPhone } from '../testing/testPhone';
import { addMembership, createSchool, createUser } from '../testing/testServer';
import { type PagedRequest, usePagedQuery } from './usePagedQuery';

const SAMPLE_MEMBER_COUNT = 5;

function useMembers(request: PagedRequest<typeof memberEndpoints.listMembers>) {
  const { data, fetchNextPage } = usePagedQuery(memberEndpoints.listMembers, request);
  return { names: data?.map((member) => member.name), fetchNextPage };
}

async function renderMembers(extraMemberCount = 0) {
  const { admin, schoolId } = await createSchool();
  for (let index = 0; index < extraMemberCount; index += 1) {
    await addMembership(await createUser(`Parent ${index}`), { schoolId, roles: ['parent'] });
  }
  const phone = await startHeadlessPhone(admin);
  const { result, rerender } = renderDataHook(phone, useMembers, {});
  await waitFor(() => expect(result.current.names).toBeDefined());
  return { phone, result, rerender };
}

it('appends the next page', async () => {
  const { result } = await renderMembers(PAGE_SIZE);

  await result.current.fetchNextPage();

  await waitFor(() => expect(new Set(result.current.names).size).toBe(PAGE_SIZE + SAMPLE_MEMBER_COUNT));
});

it('sends one request for consecutive changes of the search text', async () => {
  const { phone, result, rerender } = await renderMembers();
  phone.network.requests = [];

  for (const search of ['M', 'Ma', 'Maya']) rerender({ query: { search } });

  await waitFor(() => expect(result.current.names).toEqual(['Maya Torres']));
  expect(phone.network.requests).toHaveLength(1);
});

it("does not show the previous filter's items while loading", async () => {
  const { result, rerender } = await renderMembers();

  rerender({ query: { role: 'parent' } });

  expect(result.current.names).toBeUndefined();
});
