import { boostFault } from '@cooking/core/boost';
import type { Post } from '@cooking/core/post';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useBoosts } from '@/entities/boost';
import { usePost } from '@/entities/post';
import { useMyId } from '@/entities/session';
import { useWithCurrency } from '@/entities/wallet';
import {
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
  Skeleton,
} from '@/shared/components';
import { Callout } from '@/shared/components/callout';
import { describeCode, useText } from '@/shared/i18n';
import { ShopView } from '@/widgets/checkout';
import { PostRow } from '@/widgets/post-row';
import { BoostCard } from '../components/boost-card';
import { BoostForm } from '../components/boost-form';

export function BoostScreen(): ReactElement {
  const t = useText();
  const query = usePost(useLocalSearchParams<{ postId: string }>().postId);
  return (
    <Screen>
      <ScreenHeader title={t('boost.title')} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(post) => <PostBoosts post={post} />}
      </QueryView>
    </Screen>
  );
}

function PostBoosts({ post }: { post: Post }): ReactElement {
  const t = useText();
  const query = useWithCurrency(useBoosts(post.id));
  const fault = boostFault(post, useMyId());
  return (
    <ScreenBody>
      <PostRow post={post} />
      {fault && <Callout icon="lock-closed-outline" text={describeCode(t, fault)} />}
      <QueryView query={query} skeleton={<Skeleton height={240} />}>
        {({ boosts, running, currency }) => (
          <>
            {!fault && !running && (
              <ShopView>{(shop) => <BoostForm shop={shop} postId={post.id} />}</ShopView>
            )}
            {boosts.map((boost) => (
              <BoostCard key={boost.id} boost={boost} currency={currency} />
            ))}
          </>
        )}
      </QueryView>
    </ScreenBody>
  );
}
