import { createHmac, timingSafeEqual } from 'node:crypto';
import { API_PREFIX } from '@/core/contracts/route';
import { HOUR_MS } from '@/core/time';

export type Signer = ReturnType<typeof createSigner>;

export function createSigner(secret: string) {
  /** Stands for a secret in the database, and is of no use to someone who reads it there. */
  const digest = (purpose: string, value: string) =>
    createHmac('sha256', secret).update(`${purpose} ${value}`).digest('base64url');

  const addressUntil = (path: string, signInId: string, expires: number) => {
    const unsigned = `${path}?device=${signInId}&expires=${expires}`;
    return `${unsigned}&signature=${digest('address', unsigned)}`;
  };

  return {
    digest,

    /**
     * An address that says who asks, for players and images that cannot send a header. It lasts one
     * to two hours, and stays the same within an hour so that caches work.
     */
    signAddress(path: string, viewer: { signInId: string }): string {
      const expires = (Math.floor(Date.now() / HOUR_MS) + 2) * HOUR_MS;
      return addressUntil(API_PREFIX + path, viewer.signInId, expires);
    },

    /** The sign-in that an address was signed for, or null if it was altered or has expired. */
    readAddress(url: string): string | null {
      const { pathname, searchParams } = new URL(url, 'http://localhost');
      const signInId = searchParams.get('device') ?? '';
      const expires = Number(searchParams.get('expires'));
      const given = Buffer.from(url);
      const expected = Buffer.from(addressUntil(pathname, signInId, expires));
      const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
      return isGenuine && expires > Date.now() ? signInId : null;
    },
  };
}
