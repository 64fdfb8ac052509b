import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../dev/fakes/memory-storage';

/** The bundled catalogue is empty, so searches are answered by the server. */
export function createFakeDevices() {
  const secrets = new Map<string, string>();
  return {
    storage: createMemoryStorage(),
    secrets: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => secrets.set(key, value),
      deleteSecret: async (key) => secrets.delete(key),
    },
    files: { pickFile: jest.fn() },
    sharing: { shareFile: jest.fn() },
    openCatalogueDatabase: async () => ({ selectRows: async () => [] }),
    createUuid: randomUUID,
  };
}
