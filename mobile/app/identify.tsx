export { KeyScreen as default } from '~/components/key/KeyScreen';
