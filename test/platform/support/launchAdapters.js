import { createFakePhone, flushPromises } from './createFakePhone';

/** Starts the adapters in a new module registry. `arrange` receives the native modules beforehand. */
export async function launchAdapters({ arrange, ...phoneOptions } = {}) {
  jest.resetModules();
  const phone = createFakePhone(phoneOptions);
  arrange?.(phone.nativeModules);
  const adapters = require('../../../src/platform/createPhoneAdapters').createPhoneAdapters();
  await flushPromises();
  return { ...adapters, ...phone.nativeModules, phone };
}
