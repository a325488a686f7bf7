export { PollenScreen as default } from '@/features/pollen/today/PollenScreen';
