import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import type { ProfileInput } from '@/core/contracts/profile';
import { ROUTES } from '@/core/contracts/routes';
import { MINUTE_MS } from '@/core/time';
import type { Picture } from '../devices/media';
import { SERVER } from './queries';
import { useServices, useSignedIn } from './useServices';

export const PICTURE_TIMEOUT_MS = 3 * MINUTE_MS;

/** Brings in edits made on the web, and changes of club or role. */
export function useAccountRefresh() {
  const { session } = useServices();
  const { account, data } = useSignedIn();
  return useQuery({
    queryKey: [SERVER, 'account'],
    queryFn: () =>
      data.api
        .call(ROUTES.readAccount, {})
        .then((fresh) => session.amend(account.id, fresh).then(() => null)),
  }).refetch;
}

export function useAccountActions() {
  const { session, recorder } = useServices();
  const { account, data } = useSignedIn();
  const { call } = data.api;

  /** `PUT /profile` replaces every field, so unchanged fields take the server's values, which may be newer. */
  async function mergeWithServerProfile(values: ProfileInput): Promise<ProfileInput> {
    const cachedProfile: Record<string, unknown> | null = account.profile;
    if (!cachedProfile) return values;
    const changedEntries = Object.entries(values).filter(([field, value]) => value !== cachedProfile[field]);
    return { ...(await call(ROUTES.readProfile, {})), ...Object.fromEntries(changedEntries) };
  }

  return {
    async saveProfile(values: ProfileInput, photo: Picture | null): Promise<void> {
      let profile = await call(ROUTES.saveProfile, { body: await mergeWithServerProfile(values) });
      // During setup the form stays until the photo is in too, so that a refusal can be read.
      if (account.profile) await session.amend(account.id, { profile });
      if (photo)
        profile = await call(ROUTES.uploadPhoto, {
          form: { file: photo.part },
          timeoutMs: PICTURE_TIMEOUT_MS,
        });
      await session.amend(account.id, { profile });
    },

    changePassword: (body: z.output<typeof ROUTES.changePassword.body>) =>
      call(ROUTES.changePassword, { body }),

    async signOut(): Promise<void> {
      await recorder.finishWithoutIdleTime();
      await session.signOut();
    },

    async deleteAccount(body: { password: string }): Promise<void> {
      await call(ROUTES.deleteAccount, { body });
      await recorder.discard();
      await data.outbox.remove(() => true);
      await session.signOut();
    },
  };
}

export function useDataDownload() {
  const { network, sharing } = useServices().devices;
  const { call } = useSignedIn().data.api;
  return useMutation({
    mutationFn: async () =>
      sharing.download(network.origin + (await call(ROUTES.requestArchive, {})).path, 'thrum-data.zip'),
  });
}
