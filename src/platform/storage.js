import { createMMKV } from 'react-native-mmkv';

/** Each `id` is a separate file. Android's backup rules name the `favourites` file. */
export function createStorage(id) {
  return createMMKV({ id });
}
