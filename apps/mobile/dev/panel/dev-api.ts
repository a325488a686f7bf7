import axios from 'axios';

import type { AlertNotification } from '@/adapters/push/push-gateway';

import { devApiUrl } from '../api-url';

export type ServerScenario = Record<'api' | 'airFeed' | 'pollenFeed', string>;
type RecordedNotification = AlertNotification & { id: string };

/** Has no timeout, because a change responds only after the server has ingested it. */
const client = axios.create({ baseURL: `${devApiUrl}/dev` });

export async function fetchScenario(): Promise<ServerScenario> {
  return (await client.get<ServerScenario>('/scenario')).data;
}

export async function updateScenario(changes: Partial<ServerScenario>): Promise<void> {
  await client.patch('/scenario', changes);
}

export async function setPoorAir(cityId: string, poor: boolean): Promise<void> {
  await client.post('/air-level', { cityId, poor });
}

export async function fetchNotifications(token: string): Promise<RecordedNotification[]> {
  return (await client.get<RecordedNotification[]>('/notifications', { params: { token } })).data;
}
