import { eq, getTableColumns, max } from 'drizzle-orm';
import type { Profile } from '@/core/contracts/profile';
import { Refusal } from '@/core/refusal';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { fitnessTests, profiles } from '../db/schema';

export async function readProfile({ db, media }: ServerContext, viewer: Viewer): Promise<Profile | null> {
  const [row] = await db
    .select({ ...getTableColumns(profiles), last_test_at: max(fitnessTests.taken_at) })
    .from(profiles)
    .leftJoin(fitnessTests, eq(fitnessTests.user_id, profiles.id))
    .where(eq(profiles.id, viewer.id))
    .groupBy(profiles.id);
  if (!row) return null;
  const { photo_file, ...profile } = row;
  return { ...profile, photo_path: photo_file && media.addressOf(photo_file, viewer) };
}

export function requireProfile(viewer: Viewer): void {
  if (viewer.name === null) throw new Refusal(409, 'Set up your profile first');
}
