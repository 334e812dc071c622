import type { Post } from '@cooking/core/post';
import { onlineManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { wishPostDeleted } from '@/entities/publishing';
import { ConfirmSheet, showToast } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function DeleteSheet({ post, onClose }: { post: Post; onClose: () => void }): ReactElement {
  const t = useText();
  return (
    <ConfirmSheet
      title={t('create.deletePost')}
      hint={t(post.recipe ? 'create.deleteHintRecipe' : 'create.deleteHint')}
      confirmLabel={t('common.delete')}
      onClose={onClose}
      onConfirm={() => {
        void wishPostDeleted(post.id);
        if (!onlineManager.isOnline()) showToast(t('create.changesWait'));
      }}
    />
  );
}
