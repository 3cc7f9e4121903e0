import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { changeRoster, leaveClub } from '../clubs/roster';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import type { Queries } from '../db/connection';
import { liveSessions, users, workouts } from '../db/schema';
import { announce } from '../live/notices';
import { userFolder } from '../media/files';
import { changeWorkouts } from '../workouts/changeFeed';

/** Members keep the club sessions that this person led, without the name. */
async function forgetTrainer(tx: Queries, userId: string): Promise<void> {
  const isLedByUser = eq(liveSessions.trainer_id, userId);
  await tx.update(liveSessions).set({ trainer_name: null }).where(isLedByUser);
  const sessions = tx.select({ id: liveSessions.id }).from(liveSessions).where(isLedByUser);
  await changeWorkouts(
    tx,
    and(inArray(workouts.live_session_id, sessions), isNotNull(workouts.trainer_name))!,
    { trainer_name: null },
  );
}

export async function eraseAccount(context: ServerContext, viewer: Viewer): Promise<void> {
  await changeRoster(context, viewer.club_id, async (tx, roster) => {
    await leaveClub(tx, roster, viewer.id);
    await forgetTrainer(tx, viewer.id);
    await tx.delete(users).where(eq(users.id, viewer.id));
    await announce(tx, { userId: viewer.id });
  });
  await context.media.remove(userFolder(viewer.id));
}
