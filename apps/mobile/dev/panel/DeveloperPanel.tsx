import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ModalSheet } from '@/components/ModalSheet';
import { NoticeBanner } from '@/components/NoticeBanner';
import { Section } from '@/components/Section';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { useMyCity } from '@/features/cities/city-queries';
import { applyLanguage } from '@/startup/app-state';
import { updatePreferences } from '@/store/preferences';

import { devApiUrl } from '../api-url';
import { saveDevPermission } from '../stand-ins/push-gateway';
import { setPoorAir, updateScenario } from './dev-api';
import { setPanelOpen } from './panel-store';
import { useDevSettings } from './use-dev-settings';

const SERVICE_MODES = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'unavailable', label: '503' },
  { value: 'empty', label: 'Empty' },
];

const POLLEN_SCENARIOS = [
  { value: 'season', label: 'Season' },
  { value: 'off-season', label: 'Off-season' },
  { value: 'forecast-only', label: 'Forecast' },
  { value: 'stale', label: 'Stale' },
  { value: 'unavailable', label: '503' },
];

const SCENARIO_CONTROLS = [
  { name: 'api', title: 'API', options: SERVICE_MODES },
  { name: 'airFeed', title: 'Air feed', options: SERVICE_MODES },
  { name: 'pollenFeed', title: 'Pollen feed', options: POLLEN_SCENARIOS },
] as const;

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Deny' },
  { value: 'air-blocked', label: 'Block air' },
] as const;

/** The server counts the daily limit per install id. */
function replaceInstallId(): void {
  updatePreferences({ installId: randomUUID() });
  applyLanguage(devApiUrl);
  setPanelOpen(false);
}

/** Closes the panel afterwards, because it would cover the notification. */
async function changeAirLevel(cityId: string, poor: boolean): Promise<void> {
  await setPoorAir(cityId, poor);
  setPanelOpen(false);
}

export function DeveloperPanel(): ReactElement {
  const city = useMyCity();
  const { scenario, permission, errorMessage, isBusy, applyChange } = useDevSettings();
  return (
    <ModalSheet
      visible
      title={isBusy ? 'Applying…' : 'Developer panel'}
      onClose={() => setPanelOpen(false)}
    >
      <AppText secondary>The development server generates every value in this app.</AppText>
      {errorMessage && (
        <NoticeBanner
          icon="warning-outline"
          title={`The request to ${devApiUrl} failed`}
          message={errorMessage}
        />
      )}
      {scenario &&
        SCENARIO_CONTROLS.map(({ name, title, options }) => (
          <Section key={name} title={title}>
            <SegmentedPicker
              label={title}
              options={options}
              value={scenario[name]}
              onChange={(value) => applyChange(() => updateScenario({ [name]: value }))}
            />
          </Section>
        ))}
      {permission && (
        <Section title="Notification permission">
          <SegmentedPicker
            label="Notification permission"
            options={PERMISSION_OPTIONS}
            value={permission}
            onChange={(value) => applyChange(() => saveDevPermission(value))}
          />
        </Section>
      )}
      {city?.airCityId && (
        <Section title="Air alert">
          <AppText variant="small" secondary>
            A notification needs air alerts on, and arrives once a day outside quiet hours.
          </AppText>
          <ActionButton
            label={`Raise ${city.name} to Poor`}
            disabled={isBusy}
            onPress={() => applyChange(() => changeAirLevel(city.id, true))}
          />
          <ActionButton
            variant="tonal"
            label="Restore its usual air"
            disabled={isBusy}
            onPress={() => applyChange(() => changeAirLevel(city.id, false))}
          />
          <ActionButton
            variant="text"
            label="Reset my daily alert limit"
            onPress={replaceInstallId}
          />
        </Section>
      )}
    </ModalSheet>
  );
}
