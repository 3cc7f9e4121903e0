export interface Fix {
  /** When the receiver took it, which can be well before it is delivered. */
  epochMs: number;
  lat: number;
  lon: number;
  acc_m: number | null;
}

type LocationGrant = 'precise' | 'approximate' | 'denied';

export interface Locator {
  worksInBackground: boolean;
  request(): Promise<LocationGrant>;
  /** The system keeps the app awake until the handler's promise settles. */
  onFixes(handler: (fixes: Fix[]) => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Phones and browsers report a position in the same shape. */
export function toFix({
  timestamp,
  coords,
}: {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null };
}): Fix {
  return { epochMs: timestamp, lat: coords.latitude, lon: coords.longitude, acc_m: coords.accuracy };
}
