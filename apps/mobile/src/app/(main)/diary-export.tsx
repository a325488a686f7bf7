export { ExportScreen as default } from '@/features/diary/ExportScreen';
