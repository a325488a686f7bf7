import { useAlertsSync } from '@/features/alerts/use-alerts-sync';
import { useDiaryConditionsSync } from '@/features/diary/use-diary-conditions-sync';
import { useWidgetSync } from '@/features/widgets/use-widget-sync';

/** Runs the work that is independent of the open screen. It renders nothing, so its updates are cheap. */
export function BackgroundSync(): null {
  useAlertsSync();
  useDiaryConditionsSync();
  useWidgetSync();
  return null;
}
