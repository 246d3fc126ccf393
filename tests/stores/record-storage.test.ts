import AsyncStorage from '@react-native-async-storage/async-storage';

import { openRecordStorage } from '@/stores/record-storage';

it('reads a record of another format version as absent', async () => {
  await openRecordStorage('notes/', 1).write('key', 'value');

  expect(await openRecordStorage('notes/', 2).read('key')).toBeUndefined();
});

it('skips a corrupt record and returns the others', async () => {
  const storage = openRecordStorage('notes/', 1);
  await AsyncStorage.setItem('notes/corrupt', '{"version":');
  await storage.write('intact', 'value');

  expect(await storage.readAll()).toEqual(['value']);
});
