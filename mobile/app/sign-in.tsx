export { SignInScreen as default } from '~/components/accounts/SignInScreen';
