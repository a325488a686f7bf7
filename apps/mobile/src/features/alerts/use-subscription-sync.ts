import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/adapters/services';
import { deleteSubscription, saveSubscription, type City } from '@/api/generated';
import { useMyCity } from '@/features/cities/city-queries';
import { updatePreferences, usePreferences, type Preferences } from '@/store/preferences';

import { isAnyKindPermitted, useDeliveryStore } from './delivery-store';
import { buildSubscription, hasAlertsOn } from './subscription';
import { useRetriedTask, type Task } from './use-retried-task';

/** A captive portal answers any request with 200. */
function assertNoContent({ status }: { status: number }): void {
  if (status !== 204) throw new Error(`Expected status 204, received ${status}.`);
}

function storeToken(pushToken: string | null): void {
  if (pushToken && pushToken !== usePreferences.getState().pushToken)
    updatePreferences({ pushToken });
}

async function unsubscribe(installId: string): Promise<void> {
  assertNoContent(await deleteSubscription({ headers: { 'X-Install-Id': installId } }));
  if (!hasAlertsOn(usePreferences.getState())) updatePreferences({ pushToken: null });
}

/** The token stays stored until the server confirms a removal, so the removal survives a restart. */
function createServerTask(
  preferences: Preferences,
  city: City | undefined,
  language: string,
): Task | null {
  const { installId, pushToken } = preferences;
  if (!pushToken) return null;
  if (!hasAlertsOn(preferences)) return { key: 'unsubscribe', run: () => unsubscribe(installId) };
  if (!city) return null;
  const request = {
    body: buildSubscription(preferences, pushToken, city),
    headers: { 'Accept-Language': language },
  };
  return {
    key: JSON.stringify(request),
    run: async () => assertNoContent(await saveSubscription(request)),
  };
}

/** Keeps the server's subscription equal to the preferences, and renews it at each launch. */
export function useSubscriptionSync(): void {
  const { pushGateway } = useServices();
  const { i18n } = useTranslation();
  const preferences = usePreferences();
  const city = useMyCity();
  const isPermitted = useDeliveryStore(isAnyKindPermitted);
  // Without the permission, `register` would show a prompt that the user did not ask for.
  const needsToken = hasAlertsOn(preferences) && isPermitted;
  const { installId } = preferences;

  useEffect(
    () => (needsToken ? pushGateway.onTokenChange(storeToken) : undefined),
    [needsToken, pushGateway],
  );

  const tokenTask: Task = {
    key: installId,
    run: () => pushGateway.register(installId).then(storeToken),
  };
  const tokenStatus = useRetriedTask(needsToken ? tokenTask : null);
  const serverTask = createServerTask(preferences, city, i18n.language);
  const serverStatus = useRetriedTask(serverTask);

  const lacksTokenOrCity = hasAlertsOn(preferences) && serverTask === null;
  const inputStatus = city && tokenStatus !== 'failed' ? 'pending' : 'failed';
  const syncStatus = lacksTokenOrCity ? inputStatus : serverStatus;
  useEffect(() => useDeliveryStore.setState({ syncStatus }), [syncStatus]);
}
