import { router } from 'expo-router';

export function openEntryForm(date: string): void {
  router.navigate(`/diary-entry/${date}`);
}
