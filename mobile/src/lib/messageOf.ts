import { t } from 'i18next';

/** The rules, the API client and the device all throw errors whose message is fit to show. */
export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : t('common.unknownError');
}
