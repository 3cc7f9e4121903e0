export interface System {
  newId(): string;
  isVisible(): boolean;
  onVisibilityChange(listener: () => void): () => void;
  /** Until the returned function is called. */
  keepScreenOn(): () => void;
  buzz(): void;
  /** Deletes cached images and downloaded files. Absent in a browser, which revalidates its cache. */
  clearMediaCache?(): Promise<void>;
  /** Absent in a browser, which cannot open its own settings. */
  openSettings?(page: 'app' | 'bluetooth' | 'location'): void;
}
