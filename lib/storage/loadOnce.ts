/** Reads something from the device on first use. A read that failed is made again on the next. */
export function loadOnce<Value>(load: () => Promise<Value>) {
  let loading: Promise<Value> | null = null;
  const forget = () => void (loading = null);
  return {
    forget,
    get: () =>
      (loading ??= load().catch((error) => {
        forget();
        throw error;
      })),
  };
}
