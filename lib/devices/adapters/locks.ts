import { createProcessLocks } from '../locks';

export const locks = createProcessLocks();
