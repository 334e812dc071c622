import { COMMENT_LIMITS } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMyId } from '@/entities/session';
import { AppText, BareInput, Button, IconButton } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { SheetCloseButton, SheetTop } from '../keyboard-sheet';
import { ThreadMenu } from '../manage/thread-menu';

type ThreadHeaderProps = {
  post: Post;
  count: number;
  isOn: boolean;
  /** Null until the search field is opened. */
  search: string | null;
  onSearch: (text: string | null) => void;
  onSelect: () => void;
};

export const ThreadHeader = memo(function ThreadHeader(props: ThreadHeaderProps): ReactElement {
  const { post, count, isOn, search, onSearch, onSelect } = props;
  const t = useText();
  const { chip } = useColors();
  const isCreator = useMyId() === post.authorId;
  const [managing, setManaging] = useState(false);

  return (
    <SheetTop>
      {search === null ? (
        <>
          <AppText
            role="heading"
            variant="strong"
            weight="Bold"
            numberOfLines={1}
            style={{ flex: 1 }}
          >
            {count > 0 ? t('comment.count', { count }) : t('comment.comments')}
          </AppText>
          <IconButton
            icon="search"
            size={20}
            color="secondary"
            label={t('comment.search')}
            onPress={() => onSearch('')}
          />
        </>
      ) : (
        <BareInput
          autoFocus
          role="searchbox"
          aria-label={t('comment.search')}
          placeholder={t('comment.search')}
          enterKeyHint="search"
          maxLength={COMMENT_LIMITS.searchText}
          value={search}
          onChangeText={onSearch}
          style={[styles.search, { backgroundColor: chip }]}
        />
      )}
      {isCreator && (
        <IconButton
          icon="options-outline"
          size={22}
          color="secondary"
          label={t('comment.manage')}
          onPress={() => setManaging(true)}
        />
      )}
      {search === null ? (
        <SheetCloseButton />
      ) : (
        <Button
          compact
          look="plain"
          label={t('common.cancel')}
          style={{ paddingHorizontal: space.md }}
          onPress={() => onSearch(null)}
        />
      )}
      {managing && (
        <ThreadMenu
          postId={post.id}
          isOn={isOn}
          onSelect={onSelect}
          onClose={() => setManaging(false)}
        />
      )}
    </SheetTop>
  );
});

const styles = StyleSheet.create({
  search: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corners.pill,
  },
});
