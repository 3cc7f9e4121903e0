import { ignore } from '../../ignore';

/** Keeps the app's own files in the browser, so that the page opens without a network. */
export function enableOfflineStart(): void {
  navigator.serviceWorker?.register('/service-worker.js').catch(ignore);
}
