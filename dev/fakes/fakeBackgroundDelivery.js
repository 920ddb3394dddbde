import { createEmitter } from '../../src/utils/emitter';

export function createFakeBackgroundDelivery() {
  const fetches = createEmitter();
  const state = { isForegroundServiceRunning: false, isFetchScheduled: false };
  const createSetter = (key, value) => async () => {
    state[key] = value;
  };
  return {
    hasForegroundService: true,
    startForegroundService: createSetter('isForegroundServiceRunning', true),
    stopForegroundService: createSetter('isForegroundServiceRunning', false),
    startFetch: createSetter('isFetchScheduled', true),
    stopFetch: createSetter('isFetchScheduled', false),
    onFetch: fetches.subscribe,
    state,
    runFetch: fetches.emit,
  };
}
