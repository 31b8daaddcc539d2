import { randomUUID } from 'expo-crypto';

export interface IdsAdapter {
  /** Returns a random lowercase UUID. */
  generateId(): string;
}

export const nativeIds: IdsAdapter = { generateId: () => randomUUID() };
