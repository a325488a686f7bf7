export { RootNavigator as default } from '@/navigation/RootNavigator';
export { CrashView as ErrorBoundary } from '@/startup/CrashView';
