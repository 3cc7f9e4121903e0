/** Keeps the app running for its sensor while the screen is locked. Both calls can be repeated. */
export interface BackgroundWork {
  /** Only while the app is visible. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
