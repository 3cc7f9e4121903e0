/** An event with any number of listeners, which are called in the order that they came. */
export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value): void {
      for (const listener of listeners) listener(value);
    },
  };
}
