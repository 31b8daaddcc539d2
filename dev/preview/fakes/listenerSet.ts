interface ListenerSet<Value> {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (value: Value) => void): () => void;
  notifyListeners(value: Value): void;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
  };
}
