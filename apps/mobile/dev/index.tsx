import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createExpoLocationProvider } from '@/adapters/location/expo-location-provider';
import { OutlineMapView } from '@/adapters/map/OutlineMapView';
import { setNativeAppearance } from '@/adapters/native-appearance';
import type { Services } from '@/adapters/services';
import { LahorApp } from '@/startup/LahorApp';

import { devApiUrl } from './api-url';
import { DeveloperOverlay } from './DeveloperOverlay';
import { DevTimePicker } from './stand-ins/DevTimePicker';
import { createDevFileGateway } from './stand-ins/file-gateway';
import { createDevPushGateway } from './stand-ins/push-gateway';
import { createDevWidgetPublisher } from './stand-ins/widget-publisher';

const services: Services = {
  apiUrl: devApiUrl,
  files: createDevFileGateway(),
  location: createExpoLocationProvider(),
  pushGateway: createDevPushGateway(),
  widgets: createDevWidgetPublisher(),
  MapView: OutlineMapView,
  TimePicker: DevTimePicker,
  setNativeAppearance: Platform.select({ web: () => undefined, default: setNativeAppearance }),
};

registerRootComponent(() => (
  <LahorApp services={services}>
    <DeveloperOverlay />
  </LahorApp>
));
