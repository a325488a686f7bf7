export { PollenMapScreen as default } from '@/features/maps/pollen/PollenMapScreen';
