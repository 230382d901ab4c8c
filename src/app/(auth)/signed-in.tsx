export { SignInCallbackScreen as default } from '@/components/account/SignInCallbackScreen';
