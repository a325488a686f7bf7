import AsyncStorage from '@react-native-async-storage/async-storage';

import { readMonths } from '@/features/diary/storage/diary-store';
import { listRowEntries } from '@/features/diary/storage/month-storage';

import { createDiaryRows } from './diary-fixtures';
import { cities } from './fixtures';

export function storeEntries(entries) {
  return AsyncStorage.multiSet(Object.entries(createDiaryRows(entries)));
}

export async function readStoredEntries() {
  return listRowEntries(await readMonths());
}

/** Returns the raw text of every diary row, by key. */
export async function readDiaryRows() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('diary/'));
  return Object.fromEntries(await AsyncStorage.multiGet(keys));
}

/** The cached server data of an installation in `cityId`. */
export function createSources({ cityId = 'zagreb', ...overrides } = {}) {
  const { airCityId } = cities.find(({ id }) => id === cityId);
  const airCity = cities.find(({ id }) => id === airCityId);
  return { cityId, cities, pollenLevels: [], airCity, airTrend: [], ...overrides };
}
