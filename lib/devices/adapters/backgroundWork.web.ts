import type { BackgroundWork } from '../backgroundWork';

/** Unsupported: a page cannot ask to be kept running. Packets still reach a hidden tab. */
export const backgroundWork: BackgroundWork = { start: async () => {}, stop: async () => {} };
