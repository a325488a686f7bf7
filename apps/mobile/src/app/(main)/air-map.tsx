export { AirMapScreen as default } from '@/features/maps/AirMapScreen';
