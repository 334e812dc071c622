import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePost } from '@/entities/post';
import { AppText, Icon, shownData, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

/** The source is read as the viewer, so its author is not named across a block. */
export function RemixCredit({ sourceId }: { sourceId: string }): ReactElement {
  const t = useText();
  const source = shownData(usePost(sourceId));
  const label = source
    ? t('create.remixOf', { handle: formatHandle(source.author.handle) })
    : t('create.remixOfAnother');
  return (
    <Tappable
      role="link"
      label={label}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: sizes.touch }}
      onPress={() => router.push(routes.post(sourceId))}
    >
      <Icon name="duplicate-outline" size={16} />
      <AppText variant="label" numberOfLines={1} style={{ flexShrink: 1 }}>
        {label}
      </AppText>
    </Tappable>
  );
}
