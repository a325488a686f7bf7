export { MainNavigator as default } from '@/navigation/MainNavigator';

/** Puts the tabs below a screen that a deep link opens, so that back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };
