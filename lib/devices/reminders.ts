/** The one reminder that Thrum sets: the next fitness test. */
export interface Reminders {
  askPermission(): Promise<void>;
  /** Replaces the reminder, or with null removes it. */
  set(epochMs: number | null): Promise<void>;
}
