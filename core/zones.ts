export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];

export const ZONE_NAMES: Record<Zone, string> = {
  1: 'Very light',
  2: 'Light',
  3: 'Moderate',
  4: 'Hard',
  5: 'Maximum',
};

export const percentOfMax = (bpm: number, maxHr: number) => Math.floor((100 * bpm) / maxHr);

/** Follows from the percentage that the screen shows, so that the two never disagree. */
export function zoneOf(bpm: number, maxHr: number): Zone {
  const tens = Math.floor(percentOfMax(bpm, maxHr) / 10);
  return Math.min(5, Math.max(1, tens - 4)) as Zone;
}

/** The lowest reading of a zone. Zone 1 also takes everything below its own. */
export const zoneFloorBpm = (zone: Zone, maxHr: number) => Math.ceil((maxHr * (zone + 4)) / 10);

/** Each zone's colour and the text that reads on it, on screens and in shared clips. */
export const ZONE_COLOURS: Record<Zone, { fill: string; text: string }> = {
  1: { fill: '#71717a', text: '#ffffff' },
  2: { fill: '#2563eb', text: '#ffffff' },
  3: { fill: '#22c55e', text: '#09090b' },
  4: { fill: '#facc15', text: '#09090b' },
  5: { fill: '#dc2626', text: '#ffffff' },
};

const NO_ZONE = { fill: '#27272a', text: '#ffffff', words: 'No signal' };

/** How a reading is shown: its zone's colours, with the zone in words since colour never stands alone. */
export function zoneLook(zone: Zone | null) {
  return zone ? { ...ZONE_COLOURS[zone], words: `Z${zone} · ${ZONE_NAMES[zone]}` } : NO_ZONE;
}

export const zoneOrNull = (bpm: number | null, maxHr: number) => (bpm === null ? null : zoneOf(bpm, maxHr));
