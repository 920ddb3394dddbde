import { parseStoredJson } from '../utils/json';
import { observeState } from './observeState';

const FORMAT_VERSION = 1;

/** Returns the slice's initial state, overlaid with the fields that were stored for it. */
export function loadSliceState(storage, slice) {
  const stored = parseStoredJson(storage.getString(slice.name));
  return { ...slice.getInitialState(), ...stored?.state };
}

/** Writes the slice's state, without `transientFields`, whenever it changes. */
export function persistSlice(store, storage, slice, transientFields = []) {
  observeState(store, slice.selectSlice, sliceState => {
    const state = { ...sliceState };
    transientFields.forEach(field => delete state[field]);
    storage.set(slice.name, JSON.stringify({ version: FORMAT_VERSION, state }));
  });
}
