import { toInstant } from '@/core/time';
import type { Devices } from '@/lib/devices';
import type { Controls } from './controls';

const NOTES_KEPT = 20;

/** Stand-ins that only note what they were asked, for the panel to show. */
export function createNotingDevices(
  controls: Controls,
  real: Pick<Devices, 'sharing' | 'system'>,
): Pick<Devices, 'backgroundWork' | 'reminders' | 'sharing' | 'system'> {
  const note = async (text: string) =>
    controls.setState(({ notes }) => ({ notes: [...notes, text].slice(-NOTES_KEPT) }));
  return {
    backgroundWork: {
      start: () => note('Background work started'),
      stop: () => note('Background work stopped'),
    },
    reminders: {
      askPermission: () => note('Asked to send reminders'),
      set: (epochMs) =>
        note(epochMs === null ? 'Reminder removed' : `Reminder set for ${toInstant(epochMs)}`),
    },
    sharing: {
      download: real.sharing.download,
      shareVideo: (uri) => note(`Share sheet: ${uri}`),
      shareText: (text) => note(`Share sheet: ${text}`).then(() => 'shared'),
    },
    system: {
      ...real.system,
      buzz: () => note('Vibration'),
      openSettings: (page) => note(`Opened the ${page} settings`),
    },
  };
}
