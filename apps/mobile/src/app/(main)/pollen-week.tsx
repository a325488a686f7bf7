export { PollenWeekScreen as default } from '@/features/pollen/week/PollenWeekScreen';
