export { NotFoundScreen as default } from '@/features/settings/NotFoundScreen';
