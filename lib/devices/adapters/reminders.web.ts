import type { Reminders } from '../reminders';

/** Unsupported: a page cannot schedule a notification. The dashboard shows the due date. */
export const reminders: Reminders = { askPermission: async () => {}, set: async () => {} };
