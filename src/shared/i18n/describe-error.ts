import { isRefusal } from '@cooking/core/contract';
import { onlineManager } from '@tanstack/react-query';
import { isStorageFull } from '../storage-full';
import { allPhrases, type TextValues, type Translate } from './translator';

const ERROR_KEYS = new Map(allPhrases.map(({ name, key }) => [name, key]));

/** Words for a refusal's code or a schema's message, such as `too-long:160`. */
export function describeCode(t: Translate, message: string, values: TextValues = {}): string {
  const [code, limit = ''] = message.split(':');
  return t(ERROR_KEYS.get(`error-${code}`) ?? 'common.error-invalid-input', { limit, ...values });
}

export function describeError(t: Translate, error: unknown): string {
  if (isRefusal(error)) return describeCode(t, error.code, error.values);
  if (isStorageFull(error)) return t('common.error-storage-full');
  return t(onlineManager.isOnline() ? 'common.failedHint' : 'common.offlineHint');
}
