import type { Person } from '@cooking/core/profile';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
// On Android, the sheet's drag would swallow the scrolling of React Native's own.
import { ScrollView } from 'react-native-gesture-handler';
import { AppText, ErrorText, Icon } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeError, formatHandle, useText } from '@/shared/i18n';
import { Avatar } from '@/widgets/picture';
import { SearchBox } from '@/widgets/search-filters';
import { IconTile, Tile, TILE_ROW_HEIGHT } from './tile';
import { useFoundFriends } from './use-found-friends';

/** So many fit on any phone, and need no search. */
const SEEN_AT_A_GLANCE = 4;

type FriendPickerProps = { chosen: readonly Person[]; onToggle: (friend: Person) => void };

export function FriendPicker({ chosen, onToggle }: FriendPickerProps): ReactElement {
  const t = useText();
  const { raised } = useColors();
  const [typed, setTyped] = useState('');
  const { friends, found, isWhole, query } = useFoundFriends(typed, chosen);
  if (friends.length === 0) {
    return (
      <AppText variant="small" color="secondary">
        {t('presence.noFriendsHint')}
      </AppText>
    );
  }

  const isChosen = ({ id }: Person): boolean => chosen.some((other) => other.id === id);
  const nameOf = ({ id, displayName, handle }: Person): string =>
    friends.some((other) => other.displayName === displayName && other.id !== id)
      ? formatHandle(handle)
      : displayName;
  const failed = query.isFetchNextPageError || (!isWhole && (query.isError || query.isPaused));
  const findFriend = t('share.findFriend');

  return (
    <>
      {friends.length > SEEN_AT_A_GLANCE && (
        <SearchBox label={findFriend} placeholder={findFriend} text={typed} onType={setTyped} />
      )}
      {failed && <ErrorText>{describeError(t, query.error)}</ErrorText>}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {friends
          .filter((friend) => found.includes(friend) || isChosen(friend))
          .map((friend) => (
            <Tile
              key={friend.id}
              role="checkbox"
              label={nameOf(friend)}
              aria-checked={isChosen(friend)}
              onPress={() => onToggle(friend)}
            >
              <View>
                <Avatar person={friend} size={sizes.control} />
                {isChosen(friend) && (
                  <View style={[styles.tick, { backgroundColor: raised }]}>
                    <Icon name="checkmark-circle" color="action" />
                  </View>
                )}
              </View>
            </Tile>
          ))}
        {query.hasNextPage && (
          <IconTile
            icon="ellipsis-horizontal"
            label={t('share.moreFriends')}
            disabled={query.fetchStatus !== 'idle'}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {isWhole && found.length === 0 && (
          <AppText role="status" variant="small" color="secondary" style={styles.nobody}>
            {t('share.nobodyFound')}
          </AppText>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // It runs to the sheet's edges, where a face cut in half shows that it scrolls.
  strip: { marginHorizontal: -space.xl },
  tiles: { minHeight: TILE_ROW_HEIGHT, paddingHorizontal: space.sm },
  tick: { position: 'absolute', end: -4, bottom: -2, borderRadius: corners.pill },
  nobody: { padding: space.lg },
});
