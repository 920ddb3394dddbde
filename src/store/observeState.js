/** Calls `listener(value)` whenever the value that `selectValue` returns changes. */
export function observeState(store, selectValue, listener) {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== value) {
      value = nextValue;
      listener(value);
    }
  });
}
