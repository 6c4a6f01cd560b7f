export { People as default } from '~/components/staff/people/People';
