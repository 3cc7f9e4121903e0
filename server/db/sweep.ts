import { lte } from 'drizzle-orm';
import type { Queries } from './connection';
import { attempts, resetCodes, signIns } from './schema';

export async function sweepExpired(db: Queries): Promise<void> {
  for (const table of [attempts, resetCodes, signIns]) {
    await db.delete(table).where(lte(table.expires_at, new Date().toISOString()));
  }
}
