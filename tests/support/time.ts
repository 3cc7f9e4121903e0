import { DAY_MS, HOUR_MS } from '@/core/time';

// Browser tests run in a time zone where it is about noon, so that no test crosses midnight.
const UTC_OFFSET_HOURS = 12 - new Date().getUTCHours();
export const TEST_TIME_ZONE = `Etc/GMT${UTC_OFFSET_HOURS > 0 ? '-' : '+'}${Math.abs(UTC_OFFSET_HOURS)}`;

/** Formats the date `dayOffset` days from now in TEST_TIME_ZONE, with `Intl.DateTimeFormat` options. */
export function formatRelativeDate(dayOffset, options) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('en-GB', {
    timeZone: TEST_TIME_ZONE,
    ...options,
  });
}

/** The `started_at` and `utc_offset_min` fields of an upload that started `hoursAgo` hours ago. */
export function buildStartFields(hoursAgo) {
  return {
    started_at: new Date(Date.now() - hoursAgo * HOUR_MS).toISOString(),
    utc_offset_min: 60 * UTC_OFFSET_HOURS,
  };
}
