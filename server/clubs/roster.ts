import { eq } from 'drizzle-orm';
import type { Role } from '@/core/contracts/profile';
import { requireAnotherAdmin, type Membership } from '@/core/membership';
import type { ServerContext } from '../context';
import { inTransaction, type Queries } from '../db/connection';
import { clubs, liveSessions, profiles } from '../db/schema';
import { announce } from '../live/notices';
import { endSessions } from '../live/sessions';
import { clubFolder } from '../media/files';

/**
 * Changes who is in a club, one change at a time, so that two admins cannot both step down.
 * A club that is left empty closes.
 */
export async function changeRoster(
  { db, media }: ServerContext,
  clubId: string | null,
  change: (tx: Queries, roster: Membership[]) => Promise<void>,
): Promise<void> {
  if (!clubId) return inTransaction(db, (tx) => change(tx, []));
  const isInClub = eq(profiles.club_id, clubId);
  const hasClosed = await inTransaction(db, async (tx) => {
    await tx.select({ id: clubs.id }).from(clubs).where(eq(clubs.id, clubId)).for('update');
    await change(
      tx,
      await tx
        .select({ id: profiles.id, club_id: profiles.club_id, role: profiles.role })
        .from(profiles)
        .where(isInClub),
    );
    if ((await tx.$count(profiles, isInClub)) > 0) return false;
    await tx.delete(clubs).where(eq(clubs.id, clubId));
    return true;
  });
  if (hasClosed) await media.remove(clubFolder(clubId));
}

async function place(tx: Queries, { id, club_id, role }: Membership): Promise<void> {
  await tx.update(profiles).set({ club_id, role }).where(eq(profiles.id, id));
  await announce(tx, { userId: id });
  if (role === 'member') await endSessions(tx, eq(liveSessions.trainer_id, id));
}

export async function leaveClub(tx: Queries, roster: Membership[], userId: string): Promise<void> {
  const person = roster.find(({ id }) => id === userId);
  if (!person) return;
  requireAnotherAdmin(
    person,
    roster.filter((other) => other !== person),
  );
  await place(tx, { id: userId, club_id: null, role: 'member' });
}

export async function assignRole(
  tx: Queries,
  roster: Membership[],
  person: Membership,
  role: Role,
): Promise<void> {
  if (role !== 'admin') requireAnotherAdmin(person, roster);
  await place(tx, { ...person, role });
}
