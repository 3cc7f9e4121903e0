import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { noonOf } from '@/core/calendar';
import type { FitnessTest } from '@/core/contracts/fitnessTest';
import { ROUTES } from '@/core/contracts/routes';
import { nextTestDate } from '@/core/fitnessTest';
import { dateOn } from '../devices/clock';
import { ignore } from '../ignore';
import { DEVICE, SERVER, type Loadable } from './queries';
import { useServices, useSignedIn } from './useServices';

const OWN_KEY = [DEVICE, 'tests'];

/** Newest first. One's own are read from the device, which the server's answer tops up. */
export function useFitnessTests(memberId?: string): Loadable<FitnessTest[]> {
  const { api, tests } = useSignedIn().data;
  const cache = useQueryClient();
  const own = useQuery({ queryKey: OWN_KEY, queryFn: tests.list, enabled: !memberId });
  const fromServer = useQuery({
    queryKey: [SERVER, 'tests', memberId],
    async queryFn() {
      const answer = await api.call(ROUTES.listTests, { query: { user_id: memberId } });
      if (!memberId)
        await tests.accept(answer.tests).then(() => cache.invalidateQueries({ queryKey: OWN_KEY }));
      return answer.tests;
    },
  });
  return memberId ? fromServer : own;
}

export function useTestDate() {
  const { clock } = useServices().devices;
  return (test: FitnessTest) => dateOn(clock, Date.parse(test.taken_at));
}

/** Keeps the reminder at noon on the due date: after each test, and at launch. */
export function useTestReminder(): void {
  const { clock, reminders } = useServices().devices;
  const dateOf = useTestDate();
  const latest = useFitnessTests().data?.[0];
  const dueMs = latest && noonOf(nextTestDate(dateOf(latest))).getTime();
  useEffect(() => {
    if (dueMs && dueMs > clock.now()) reminders.set(dueMs).catch(ignore);
  }, [clock, reminders, dueMs]);
}
