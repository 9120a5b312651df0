export { ChangePasswordScreen as default } from '@/components/account/ChangePasswordScreen';
