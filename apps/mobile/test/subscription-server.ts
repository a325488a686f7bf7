import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL, apiServer } from './api-server';
import { PUSH_TOKEN } from './fakes/push-gateway';
import { waitForRequests } from './render-app';

export const AIR_ALERT_ON = { alertAir: { on: true, band: 'poor' }, pushToken: PUSH_TOKEN };

/** Serves /subscriptions from memory. A request is applied once `server.responseGate` resolves. */
export function mockSubscriptionServer() {
  const server = {
    subscription: undefined,
    language: undefined,
    requestCount: 0,
    responseGate: undefined,
    /** Fails unless the stored subscription comes to match `expected`; null expects its removal. */
    expectSubscription: (expected) =>
      waitFor(() => expect(server).toMatchObject({ subscription: expected })),
  };
  apiServer.use(
    http.all(`${API_URL}/subscriptions`, async ({ request }) => {
      server.requestCount += 1;
      await server.responseGate;
      server.subscription = request.method === 'POST' ? await request.json() : null;
      server.language = request.headers.get('Accept-Language');
      return new HttpResponse(null, { status: 204 });
    }),
  );
  return server;
}

export async function pressSwitch(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await waitForRequests();
}
