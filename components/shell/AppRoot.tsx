import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createQueryCache, keepFresh } from '@/lib/hooks/queries';
import { ServicesContext, SignedInContext } from '@/lib/hooks/useServices';
import type { Services } from '@/lib/services';

function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const account = useStore(services.session.store, (session) => session.account);
  const data = account && services.dataOf(account.id);
  const signedIn = useMemo(() => account && data && { account, data }, [account, data]);
  // One cache an account, so that nothing read for one is ever shown to the next.
  const { cache } = useMemo(() => ({ owner: data, cache: createQueryCache() }), [data]);
  useEffect(() => (data ? keepFresh(cache, data, services.devices) : undefined), [cache, data, services]);

  return (
    <ServicesContext value={services}>
      <SignedInContext value={signedIn}>
        <QueryClientProvider client={cache}>{children}</QueryClientProvider>
      </SignedInContext>
    </ServicesContext>
  );
}

export function AppRoot({
  services,
  routes,
}: {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
