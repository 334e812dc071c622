import { REMIX_MODES, videoPathOf, type Post, type RemixMode } from '@cooking/core/post';
import { mayRemix } from '@cooking/core/publishing';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuRow, Sheet, showToast, type IconName } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { RailButton } from '@/widgets/video-controls';

const ICONS: Record<RemixMode, IconName> = {
  duet: 'people-outline',
  greenscreen: 'layers-outline',
};

export function RemixButton({ post }: { post: Post }): ReactElement | null {
  const t = useText();
  const [choosing, setChoosing] = useState(false);
  if (videoPathOf(post) === null) return null;

  function start(mode: RemixMode): void {
    setChoosing(false);
    router.push(routes.camera({ remix: post.id, mode }));
  }

  return (
    <>
      <RailButton
        icon="duplicate-outline"
        label={t('create.remix')}
        onPress={() =>
          mayRemix(post) ? setChoosing(true) : showToast(t('create.error-remix-disabled'))
        }
      />
      {choosing && (
        <Sheet title={t('create.remix')} onClose={() => setChoosing(false)}>
          {REMIX_MODES.map((mode) => (
            <MenuRow
              key={mode}
              icon={ICONS[mode]}
              label={t(`create.${mode}`)}
              onPress={() => start(mode)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
