import { createResponseCache } from '../../src/services/responseCache';
import { createFakeStorageFactory } from '../fakes/fakeStorage';

function createStorageWithResponse() {
  const storage = createFakeStorageFactory()('cache');
  createResponseCache(storage).write(['network'], { chargerCount: 3 });
  return storage;
}

test('a response survives a restart', () => {
  const storage = createStorageWithResponse();

  expect(createResponseCache(storage).read(['network'])).toEqual({ chargerCount: 3 });
});

test('a truncated response reads as missing', () => {
  const storage = createStorageWithResponse();
  storage.set('data:network', '{"chargerCou');

  expect(createResponseCache(storage).read(['network'])).toBeUndefined();
});

test('responses of another format version are discarded', () => {
  const storage = createStorageWithResponse();
  storage.set('version', '0');

  expect(createResponseCache(storage).read(['network'])).toBeUndefined();
});
