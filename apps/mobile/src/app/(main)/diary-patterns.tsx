export { PatternsScreen as default } from '@/features/diary/patterns/PatternsScreen';
