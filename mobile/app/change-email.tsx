export { ChangeEmailScreen as default } from '@/components/account/ChangeEmailScreen';
