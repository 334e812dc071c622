import { useState, type ReactElement } from 'react';
import type { LivePost } from '@/entities/post';
import { useText } from '@/shared/i18n';
import { PostMenu } from '@/widgets/post-menu';
import { RailButton } from '@/widgets/video-controls';

export function MoreButton({ post }: { post: LivePost }): ReactElement {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RailButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOpen(true)}
      />
      {open && <PostMenu post={post} onClose={() => setOpen(false)} />}
    </>
  );
}
