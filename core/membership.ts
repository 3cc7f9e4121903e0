import type { Role } from './contracts/profile';
import { Refusal } from './refusal';

export interface Membership {
  id: string;
  club_id: string | null;
  role: Role;
}

const RANK: Record<Role, number> = { member: 0, trainer: 1, admin: 2 };

/** Each role can do all that the ones below it can. */
export function holdsRole(person: Membership, role: Role, clubId: string | null): boolean {
  return clubId !== null && person.club_id === clubId && RANK[person.role] >= RANK[role];
}

/** Refuses to let `person` stop being an admin when that leaves the club's people without one. */
export function requireAnotherAdmin(person: Membership, remaining: readonly Membership[]): void {
  const othersAdminister = remaining.some((other) => other.id !== person.id && other.role === 'admin');
  if (person.role === 'admin' && remaining.length > 0 && !othersAdminister) {
    throw new Refusal(409, 'The club needs an admin. Promote someone else to admin first.');
  }
}

/** Without 0, O, 1 and I, which are read as one another. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function drawCode(length: number, randomBelow: (bound: number) => number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomBelow(CODE_ALPHABET.length)]).join('');
}
