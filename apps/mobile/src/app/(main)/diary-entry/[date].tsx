export { EntryFormScreen as default } from '@/features/diary/entry-form/EntryFormScreen';
