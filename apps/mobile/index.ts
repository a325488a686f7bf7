import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createExpoFileGateway } from '@/adapters/files/expo-file-gateway';
import { createExpoLocationProvider } from '@/adapters/location/expo-location-provider';
import { NativeMapView } from '@/adapters/map/NativeMapView';
import { setNativeAppearance } from '@/adapters/native-appearance';
import { createExpoPushGateway } from '@/adapters/push/expo-push-gateway';
import type { Services } from '@/adapters/services';
import { NativeTimePicker } from '@/adapters/time-picker/NativeTimePicker';
import { createNativeWidgetPublisher } from '@/adapters/widgets/native-widget-publisher';
import { resolveApiUrl } from '@/api/api-url';
import { refreshWidgets } from '@/features/widgets/background-refresh';
import { LahorApp } from '@/startup/LahorApp';

const apiUrl = resolveApiUrl();

const services: Services = {
  apiUrl,
  files: createExpoFileGateway(),
  location: createExpoLocationProvider(),
  pushGateway: createExpoPushGateway(),
  widgets: createNativeWidgetPublisher((publish) => refreshWidgets(apiUrl, publish)),
  MapView: NativeMapView,
  TimePicker: NativeTimePicker,
  setNativeAppearance,
};

registerRootComponent(() => createElement(LahorApp, { services }));
