export { CityStepScreen as default } from '@/features/onboarding/CityStepScreen';
