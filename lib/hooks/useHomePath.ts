import { use } from 'react';
import { SignedInContext } from './useServices';

/** The router ignores navigation to a protected route, so "/" works only for a member with a profile. */
export function useHomePath(): string {
  const account = use(SignedInContext)?.account;
  if (!account) return '/sign-in';
  return account.profile ? '/' : '/profile-setup';
}
