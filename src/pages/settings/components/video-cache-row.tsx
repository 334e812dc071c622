import { MEGABYTE } from '@cooking/core/media';
import type { ReactElement } from 'react';
import { useVideoCache } from '@/entities/post';
import { AppText, MenuRow, showToast } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function VideoCacheRow(): ReactElement {
  const t = useText();
  const { bytes, clear } = useVideoCache();
  return (
    <MenuRow
      icon="film-outline"
      label={t('feed.clearCache')}
      end={
        bytes !== undefined && (
          <AppText variant="small" color="secondary">
            {t('feed.megabytes', { value: Math.ceil(bytes / MEGABYTE) })}
          </AppText>
        )
      }
      onPress={() =>
        clear().then(
          () => showToast(t('feed.cacheCleared')),
          () => showToast(t('common.crashed')),
        )
      }
    />
  );
}
