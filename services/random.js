import { randomUUID } from 'expo-crypto';

export function createRandomService() {
  return { createUuid: () => randomUUID() };
}
