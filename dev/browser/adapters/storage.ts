import type { KeyValueStorage } from '../../../src/domain/platform/storage';

export function createBrowserStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
