import { spawnSync } from 'node:child_process';

/** Overlay tests are skipped without ffmpeg, unless REQUIRE_FFMPEG is set. */
export const SKIP_FFMPEG_TESTS =
  !process.env.REQUIRE_FFMPEG && spawnSync('ffmpeg', ['-version']).status !== 0;
