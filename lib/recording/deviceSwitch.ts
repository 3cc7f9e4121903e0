import type { System } from '../devices/system';
import { ignore } from '../ignore';

/**
 * Turns a background service on and off, one call at a time, and can be told the same thing on
 * every beat. Android lets a service start only while the app is visible, so a start waits for that.
 */
export function createSwitch(service: { start(): Promise<void>; stop(): Promise<void> }, system: System) {
  /** Unknown at launch: the service may still be running from before. */
  let isOn: boolean | undefined;
  let turn: Promise<unknown> = Promise.resolve();

  return {
    set(shouldRun: boolean): void {
      if (shouldRun === isOn || (shouldRun && !system.isVisible())) return;
      isOn = shouldRun;
      turn = turn.then(() =>
        shouldRun ? service.start().catch(() => (isOn = undefined)) : service.stop().catch(ignore),
      );
    },
  };
}
