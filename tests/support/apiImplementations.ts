import { createMemoryApi } from '@/dev/memoryApi';
import { createTestApi } from './api';
import { startServer } from './server';

async function startMemoryApi() {
  return { ...createTestApi('http://memory.test', createMemoryApi().transport), stop: async () => {} };
}

/** The contract suite runs once against each of these, as `[name, startApi]`. */
export const API_IMPLEMENTATIONS = [
  ['real server', startServer],
  ['in-memory API', startMemoryApi],
];
