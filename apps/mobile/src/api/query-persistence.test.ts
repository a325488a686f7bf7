import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { persistQuery, restoreQueries } from './query-persistence';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function storeQuery(queryKey, updatedAt = 1) {
  const client = createClient();
  client.setQueryData(queryKey, 'stored data', { updatedAt });
  await persistQuery(queryKey, client);
}

async function storeOtherCityQueries(queryCount) {
  for (let index = 0; index < queryCount; index++) {
    await storeQuery(['air', 'hours', `city-${index}`], 100 + index);
  }
}

async function restoreClient() {
  const client = createClient();
  await restoreQueries(client, 'zagreb');
  return client;
}

it('restores a response of any age with the time of its request', async () => {
  await storeQuery(['cities'], 1000);
  expect((await restoreClient()).getQueryState(['cities'])).toMatchObject({
    data: 'stored data',
    dataUpdatedAt: 1000,
  });
});

it('restores the other rows when one is corrupt', async () => {
  await AsyncStorage.setItem('query-cache-["status"]', '{"state":');
  await storeQuery(['cities']);
  expect((await restoreClient()).getQueryData(['cities'])).toBe('stored data');
});

it('keeps at most 32 rows of other cities', async () => {
  await storeOtherCityQueries(40);
  await restoreClient();
  expect(await AsyncStorage.getAllKeys()).toHaveLength(32);
});

it('keeps the row of my city when it is the oldest', async () => {
  await storeQuery(['air', 'hours', 'zagreb']);
  await storeOtherCityQueries(40);
  expect((await restoreClient()).getQueryData(['air', 'hours', 'zagreb'])).toBe('stored data');
});
