import type { Access } from './access';
import type { Attempts } from './auth/attempts';
import type { SignIns } from './auth/signIns';
import type { Signer } from './auth/signer';
import type { Config } from './config';
import type { Database } from './db/connection';
import type { Mailer } from './mail';
import type { MediaFiles } from './media/files';
import type { OverlayQueue } from './media/overlayQueue';
import type { WorkoutTable } from './workouts/table';

/** What the routes of one server process share. */
export interface ServerContext {
  config: Config;
  db: Database;
  mailer: Mailer;
  signer: Signer;
  signIns: SignIns;
  attempts: Attempts;
  access: Access;
  workouts: WorkoutTable;
  media: MediaFiles;
  overlays: OverlayQueue;
}
