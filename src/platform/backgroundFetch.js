import BackgroundFetch from 'react-native-background-fetch';
import { isAndroidBackground, onAppActive } from './appLifecycle';
import { createEmitter } from '../utils/emitter';

const FETCH_CONFIG = {
  // In minutes: the shortest interval that either system allows.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

// Both systems throttle an app that leaves a task unfinished.
function finishTask(taskId) {
  BackgroundFetch.finish(taskId);
}

export function createBackgroundFetch() {
  const fetchEmitter = createEmitter();
  let isRequested = false;

  async function runTask(taskId) {
    try {
      await fetchEmitter.emit();
    } finally {
      finishTask(taskId);
    }
  }

  async function applyRequest() {
    // configure() rejects while Background App Refresh is off on iOS.
    const isAvailable = (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
    // It also reschedules Android's job, which would cancel a headless fetch in progress.
    if (isRequested && isAvailable && !isAndroidBackground()) {
      await BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  onAppActive(applyRequest);

  return {
    async startFetch() {
      isRequested = true;
      await applyRequest();
    },

    async stopFetch() {
      isRequested = false;
      await BackgroundFetch.stop();
    },

    onFetch: fetchEmitter.subscribe,
  };
}
