export { CitySwitcherScreen as default } from '@/features/cities/CitySwitcherScreen';
