import { boostFault } from '@cooking/core/boost';
import type { PostCard } from '@cooking/core/post';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useMyId } from '@/entities/session';
import { MenuRow, Sheet } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { GiftTray } from '@/widgets/gift-tray';
import { MuteRow } from '@/widgets/inbox';
import { BlockSheet } from '@/widgets/person';
import { ReportRow, ReportSheet } from '@/widgets/report';
import { DeleteSheet } from '@/widgets/post-deletion';

type PostMenuProps = { post: PostCard; onClose: () => void };

/** What can be done with a post, besides the buttons on it. The destructive row is last. */
export function PostMenu({ post, onClose }: PostMenuProps): ReactElement {
  const t = useText();
  const mine = useMyId() === post.authorId;
  const [step, setStep] = useState<'menu' | 'block' | 'report' | 'tip' | 'delete'>('menu');

  function open(route: string): void {
    onClose();
    router.push(route);
  }

  if (step === 'block') return <BlockSheet person={post.author} onClose={onClose} />;
  if (step === 'delete') return <DeleteSheet post={post} onClose={onClose} />;
  if (step === 'tip') {
    return (
      <GiftTray target={{ type: 'post', id: post.id }} receiver={post.author} onClose={onClose} />
    );
  }
  if (step === 'report') {
    return <ReportSheet targetType="post" targetId={post.id} onClose={onClose} />;
  }
  return (
    <Sheet title={t('common.moreOptions')} onClose={onClose}>
      <MenuRow
        icon="person-outline"
        label={t('feed.viewProfile')}
        onPress={() => open(routes.person(post.authorId))}
      />
      {!mine && (
        <MenuRow icon="gift-outline" label={t('gift.tip')} onPress={() => setStep('tip')} />
      )}
      {mine && !boostFault(post, post.authorId) && (
        <MenuRow
          icon="trending-up-outline"
          label={t('boost.title')}
          onPress={() => open(routes.boost(post.id))}
        />
      )}
      <MuteRow postId={post.id} onDone={onClose} />
      {mine && (
        <MenuRow
          icon="create-outline"
          label={t('create.editPost')}
          onPress={() => open(routes.editPost(post.id))}
        />
      )}
      {mine && (
        <MenuRow
          danger
          icon="trash-outline"
          label={t('create.deletePost')}
          onPress={() => setStep('delete')}
        />
      )}
      {!mine && <ReportRow onPress={() => setStep('report')} />}
      {!mine && (
        <MenuRow
          danger
          icon="ban-outline"
          label={t('profile.blockPerson', { handle: formatHandle(post.author.handle) })}
          onPress={() => setStep('block')}
        />
      )}
    </Sheet>
  );
}
