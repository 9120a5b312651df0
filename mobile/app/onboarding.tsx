export { Onboarding as default } from '@/components/profile/Onboarding';
