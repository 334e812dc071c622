import type { Post } from '@cooking/core/post';
import { useState, type ComponentType, type ReactElement } from 'react';
import { IconButton, type IconName } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { RailButton } from '@/widgets/video-controls';
import { ShareSheet, type Shared } from './share-sheet';

type Opener = { icon: IconName; label: string; count?: number; onPress: () => void };

type ShareButtonProps = Shared & {
  /** The control to draw, such as `MenuRow`. */
  as?: ComponentType<Opener>;
  count?: number;
};

export function ShareButton({
  as: Control = IconButton,
  subject,
  audience,
  recipeId,
  ...more
}: ShareButtonProps): ReactElement {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Control
        {...more}
        icon="arrow-redo-outline"
        label={t('share.share')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ShareSheet
          subject={subject}
          audience={audience}
          recipeId={recipeId}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ShareRailButton({ post }: { post: Post }): ReactElement {
  return (
    <ShareButton
      as={RailButton}
      count={post.shareCount}
      subject={{ type: 'post', id: post.id }}
      audience={post.visibility}
      recipeId={post.recipe?.id}
    />
  );
}
