export { NearestCityScreen as default } from '@/features/onboarding/NearestCityScreen';
