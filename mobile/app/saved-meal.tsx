export { EditSavedMeal as default } from '@/components/food/EditSavedMeal';
