import type { ListedPerson } from '@cooking/core/relation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollow } from '@/entities/relation';
import { useMyId } from '@/entities/session';
import { AppText, Tappable } from '@/shared/components';
import { corners, sizes, space, stage } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';

export function AuthorLine({ author }: { author: Fetched<ListedPerson> }): ReactElement {
  const t = useText();
  const myId = useMyId();
  const { followed, setFollowed } = useFollow(author);
  const handle = formatHandle(author.handle);
  // After a follow from here the button stays, so that a slip can be undone.
  const offersFollow = author.id !== myId && !(author.followed && followed);
  return (
    <View style={styles.line}>
      <Tappable
        role="link"
        label={handle}
        style={[styles.target, { flexShrink: 1 }]}
        onPress={() => router.push(routes.person(author.id))}
      >
        <AppText variant="strong" numberOfLines={1}>
          {handle}
        </AppText>
      </Tappable>
      {offersFollow && (
        <Tappable
          label={t(followed ? 'profile.unfollowPerson' : 'profile.followPerson', { handle })}
          style={styles.target}
          onPress={() => setFollowed(!followed)}
        >
          <View style={[styles.pill, { borderColor: followed ? stage.track : stage.text }]}>
            <AppText variant="label">{t(followed ? 'profile.followed' : 'profile.follow')}</AppText>
          </View>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, pointerEvents: 'box-none' },
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: corners.pill,
  },
});
