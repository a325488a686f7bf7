export { AirMapScreen as default } from '@/features/maps/air/AirMapScreen';
