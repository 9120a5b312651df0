export { EditFoodLog as default } from '@/components/food/EditFoodLog';
