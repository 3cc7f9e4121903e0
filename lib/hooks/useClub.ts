import { useQuery, useQueryClient } from '@tanstack/react-query';
import { weekOf } from '@/core/calendar';
import { clubSchema } from '@/core/contracts/club';
import type { Role } from '@/core/contracts/profile';
import { ROUTES } from '@/core/contracts/routes';
import type { Picture } from '../devices/media';
import { SERVER, usePersistedQuery } from './queries';
import { PICTURE_TIMEOUT_MS } from './useAccount';
import { usePreference, useOwnProfile, useSignedIn, useToday } from './useServices';

const useClubId = () => useOwnProfile()?.club_id ?? '';
const useThisWeek = () => ({ week_from: weekOf(useToday(), usePreference('weekStart')).from });

export function useClub() {
  const { call } = useSignedIn().data.api;
  const id = useClubId();
  return usePersistedQuery(
    `clubs/${id}`,
    clubSchema,
    id ? () => call(ROUTES.readClub, { params: { id } }) : null,
  );
}

export function useMembers() {
  const { call } = useSignedIn().data.api;
  const input = { params: { id: useClubId() }, query: useThisWeek() };
  return useQuery({
    queryKey: [SERVER, 'members', input],
    queryFn: async () => (await call(ROUTES.listMembers, input)).members,
  });
}

export function useMember(userId: string) {
  const { call } = useSignedIn().data.api;
  const input = { params: { id: useClubId(), userId }, query: useThisWeek() };
  return useQuery({ queryKey: [SERVER, 'member', input], queryFn: () => call(ROUTES.readMember, input) });
}

export function useClubActions() {
  const { account, data } = useSignedIn();
  const { call } = data.api;
  const cache = useQueryClient();
  const id = useClubId();
  const params = { id };
  const refreshAccount = () => cache.invalidateQueries({ queryKey: [SERVER, 'account'] });
  const refreshAll = () => cache.invalidateQueries({ queryKey: [SERVER] });
  // After a change to one's own place, what is on screen may no longer be one's to ask for.
  const refreshAfterChangeTo = (userId: string) => (userId === account.id ? refreshAccount : refreshAll);

  return {
    create: (body: { name: string }) => call(ROUTES.createClub, { body }).then(refreshAccount),
    preview: (body: { code: string }) => call(ROUTES.previewClub, { body }),
    join: (body: { code: string }) => call(ROUTES.joinClub, { body }).then(refreshAccount),
    leave: () => call(ROUTES.leaveClub, {}).then(refreshAccount),
    rename: (body: { name: string }) => call(ROUTES.renameClub, { params, body }).then(refreshAll),
    renewCode: () => call(ROUTES.renewJoinCode, { params }).then(refreshAll),
    setLogo: ({ part }: Picture) =>
      call(ROUTES.uploadLogo, { params, form: { file: part }, timeoutMs: PICTURE_TIMEOUT_MS }).then(
        refreshAll,
      ),
    changeRole: (userId: string, role: Role) =>
      call(ROUTES.changeRole, { params: { id, userId }, body: { role } }).then(refreshAfterChangeTo(userId)),
    remove: (userId: string) =>
      call(ROUTES.removeMember, { params: { id, userId } }).then(refreshAfterChangeTo(userId)),
  };
}
