import { setStringAsync } from 'expo-clipboard';
import { translate } from '@/shared/i18n';
import { showToast } from '@/shared/store/toast-store';

/** Where the browser has no share sheet, the text is copied. */
export async function shareText(text: string): Promise<boolean> {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return false;
    const copied = await setStringAsync(text).catch(() => false);
    showToast(translate(copied ? 'common.copied' : 'common.failedHint'));
    return copied;
  }
}
