export { WeightHistory as default } from '@/components/weight/WeightHistory';
