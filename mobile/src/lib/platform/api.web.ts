export { httpClient as api } from '~/lib/api/httpClient';
