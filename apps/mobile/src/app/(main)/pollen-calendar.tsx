export { PollenCalendarScreen as default } from '@/features/pollen/calendar/PollenCalendarScreen';
