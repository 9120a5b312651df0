export { EditOwnFood as default } from '@/components/food/EditOwnFood';
