export { CityDetailScreen as default } from '@/features/air/CityDetailScreen';
