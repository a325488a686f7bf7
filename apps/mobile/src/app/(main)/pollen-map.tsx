export { PollenMapScreen as default } from '@/features/maps/PollenMapScreen';
