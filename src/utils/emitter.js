/** A list of listeners. `emit` resolves when all of them have finished. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
  };
}
