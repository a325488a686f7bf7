export { AllergenStepScreen as default } from '@/features/onboarding/AllergenStepScreen';
