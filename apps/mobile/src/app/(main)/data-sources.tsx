export { DataSourcesScreen as default } from '@/features/settings/DataSourcesScreen';
