export { SyncQueue as default } from '~/components/sync/SyncQueue';
