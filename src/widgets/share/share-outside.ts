import type { Subject } from '@cooking/core/share';
import { wishShareCounted } from '@/entities/share';
import { shareText } from '@/modules/sharing';
import { showToast } from '@/shared/components';
import { translate } from '@/shared/i18n';

/** Opens the system's sheet, and counts the share unless the platform says it was cancelled. */
export async function shareOutside(subject: Subject, text: string): Promise<void> {
  try {
    if (await shareText(text)) wishShareCounted(subject);
  } catch {
    showToast(translate('share.failed'));
  }
}
