import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/adapters/services';

import { loadAppState } from './app-state';
import { CrashView } from './CrashView';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until fonts and stored state are loaded. It never waits for the network. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { apiUrl } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    // Otherwise the first screen is drawn without icons and shifts when their font arrives.
    Ionicons,
  });
  const isSettled = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (status !== 'loading') return;
    loadAppState(apiUrl).then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [apiUrl, status]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  return status === 'failed' ? <CrashView retry={() => setStatus('loading')} /> : children;
}
