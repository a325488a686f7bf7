export { OnboardingNavigator as default } from '@/features/onboarding/OnboardingNavigator';

/** Puts the welcome screen below a step that a deep link opens. */
export const unstable_settings = { anchor: 'index' };
