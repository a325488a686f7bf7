export { AllergenPickerScreen as default } from '@/features/pollen/allergens/AllergenPickerScreen';
