import { test as base } from 'vitest';
import { createMemoryApi } from '@/dev/memoryApi';
import { createTestApi } from './api';
import { TestDevice } from './TestDevice';

/** Makes `device` receive `status` and `data` for matching requests. Returns the function that undoes it. */
export function stubResponse(device, matchesRequest, status, data) {
  const { transport } = device.network;
  device.network.transport = async (request) =>
    matchesRequest(request) ? { status, data, headers: {}, config: request } : transport(request);
  return () => (device.network.transport = transport);
}

/** Vitest's `test` with the in-memory API, a `user`, and a `device` on which that user is signed in. */
export const test = base.extend({
  memoryApi: async ({}, provideFixture) => provideFixture(createMemoryApi()),
  api: async ({ memoryApi }, provideFixture) =>
    provideFixture(createTestApi('http://memory.test', memoryApi.transport)),
  user: async ({ api }, provideFixture) => provideFixture(await api.createUser()),
  device: async ({ memoryApi, api, user }, provideFixture) => {
    const device = await new TestDevice({ network: { transport: memoryApi.transport } }).launch();
    await device.signIn(api, user);
    device.requests = [];
    await provideFixture(device);
  },
});
