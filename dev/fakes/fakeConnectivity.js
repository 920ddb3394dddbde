import { createEmitter } from '../../src/utils/emitter';

export function createFakeConnectivity() {
  const changes = createEmitter();
  let isConnected = true;
  return {
    onChange(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}
