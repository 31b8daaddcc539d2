import { randomUUID } from 'node:crypto';

import { syncEndpoints } from '@bellpack/domain/api/sync';
import { waitFor } from '@testing-library/react-native';

import { NetworkError } from '../services/api/errors';
import { renderDataHook } from '../testing/renderDataHook';
import {
  buildEntryCreation,
  getVisibleData,
  listEntryTitles,
  startStudentPhone,
} from '../testing/syncFixtures';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

async function renderMutation() {
  const { phone } = await startStudentPhone();
  const { result } = renderDataHook(phone, () => ({
    entryCount: useApiQuery(syncEndpoints.getPersonalData, {}).data?.entries.length,
    mutation: useApiMutation(syncEndpoints.applySchoolMutation),
  }));
  await waitFor(() => expect(result.current.entryCount).toBe(0));
  const body = { mutationId: randomUUID(), mutation: buildEntryCreation('Piano') };
  return { phone, result, createEntry: () => result.current.mutation.mutateAsync({ body }) };
}

it('resolves after a sync has downloaded the write', async () => {
  const { phone, createEntry } = await renderMutation();

  await createEntry();

  expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
});

it('refetches the mounted queries', async () => {
  const { result, createEntry } = await renderMutation();

  await createEntry();

  await waitFor(() => expect(result.current.entryCount).toBe(1));
});

it('rejects while offline instead of pausing', async () => {
  const { phone, createEntry } = await renderMutation();

  phone.goOffline();

  await expect(createEntry()).rejects.toBeInstanceOf(NetworkError);
});
