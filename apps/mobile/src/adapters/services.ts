import { createContext, use, type ComponentType } from 'react';

import type { Preferences } from '@/store/preferences';

import type { FileGateway } from './files/file-gateway';
import type { LocationProvider } from './location/location-provider';
import type { MapViewProps } from './map/map-view';
import type { PushGateway } from './push/push-gateway';
import type { TimePickerProps } from './time-picker/time-picker';
import type { WidgetPublisher } from './widgets/widget-publisher';

/** Everything that needs the phone's operating system. Entry points construct it. */
export interface Services {
  apiUrl: string;
  files: FileGateway;
  location: LocationProvider;
  pushGateway: PushGateway;
  widgets: WidgetPublisher;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Applies the appearance preference to system views such as the keyboard and pickers. */
  setNativeAppearance: (appearance: Preferences['appearance']) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
