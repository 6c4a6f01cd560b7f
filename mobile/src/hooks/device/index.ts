export type { Device } from '~/db/device';
export type { Guide } from '~/db/guide/contents';
export type { GuideDownload } from '~/db/guide/download';
export type { Preferences } from '~/db/preferences';
export type { RecordView } from '~/db/records/views';
export type { SwitchableStudent } from '~/db/session';
export type { PickedFile } from '~/lib/api/types';

export * from './DeviceProvider';
export * from './files';
export * from './state';
