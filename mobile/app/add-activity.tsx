export { AddActivity as default } from '@/components/activity/AddActivity';
