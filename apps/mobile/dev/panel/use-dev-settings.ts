import { useEffect, useState } from 'react';

import { queryClient } from '@/api/query-client';

import { readDevPermission, type DevPermission } from '../stand-ins/push-gateway';
import { fetchScenario, type ServerScenario } from './dev-api';

interface DevSettings {
  scenario?: ServerScenario;
  permission?: DevPermission;
  errorMessage?: string;
}

interface DevSettingsControl extends DevSettings {
  isBusy: boolean;
  /** Runs `change`, then reloads the settings and the app's data. */
  applyChange: (change: () => Promise<void>) => void;
}

async function loadSettings(change?: () => Promise<void>): Promise<DevSettings> {
  try {
    await change?.();
    return { scenario: await fetchScenario(), permission: await readDevPermission() };
  } catch (error) {
    return { errorMessage: String(error), permission: await readDevPermission() };
  }
}

export function useDevSettings(): DevSettingsControl {
  const [settings, setSettings] = useState<DevSettings>({});
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => void loadSettings().then(setSettings), []);

  async function applyChange(change: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setSettings(await loadSettings(change));
    setIsBusy(false);
    await queryClient.invalidateQueries();
  }

  return { ...settings, isBusy, applyChange: (change) => void applyChange(change) };
}
