import { KINDS, type Notification } from '@cooking/core/notification';
import { directionOf } from '@cooking/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { namesOf, routeOfNotification, sentenceOf } from '@/entities/notification';
import { useMyId } from '@/entities/session';
import { AppText, BrandMark, Icon, IconButton } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { useLanguage, useLanguageDirection, useText } from '@/shared/i18n';
import { formatAge } from '@/shared/i18n/format-age';
import type { Fetched } from '@/shared/query';
import { FollowButton } from '@/widgets/person';
import { Avatar, Picture } from '@/widgets/picture';
import { InboxRow } from './inbox-row';

type ActivityRowProps = { item: Fetched<Notification>; onMenu: (postId: string) => void };

export function ActivityRow({ item, onMenu }: ActivityRowProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const colors = useColors();
  const direction = useLanguageDirection();
  const { kind, actors, postId, excerpt, fetchedAt } = item;
  const [actor] = actors;
  const sentence = sentenceOf(t, item);
  const names = namesOf(t, item);
  const namesAt = sentence.indexOf(names);
  const age = formatAge(t, useLanguage(), item.createdAt);

  function action(): ReactElement | null {
    if (postId) {
      return (
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          color="secondary"
          label={t('common.moreOptions')}
          onPress={() => onMenu(postId)}
        />
      );
    }
    if (kind !== 'follow' || item.count > 1 || !actor) return null;
    const person = { ...actor, followed: item.followedBack, fetchedAt };
    return <FollowButton followsMe person={person} style={styles.follow} />;
  }

  return (
    <InboxRow
      spoken={[sentence, excerpt, age]}
      route={routeOfNotification(item, myId)}
      unread={item.unread}
      picture={
        <View>
          {actor ? <Avatar person={actor} /> : <BrandMark size={sizes.touch} />}
          <View style={[styles.kind, { backgroundColor: colors.action, borderColor: colors.page }]}>
            <Icon name={KINDS[kind].icon} size={12} color="onAction" />
          </View>
        </View>
      }
      end={postId !== null && <Picture path={item.thumbPath} style={styles.thumb} />}
      action={action()}
    >
      <AppText variant="small" direction={direction} numberOfLines={4}>
        {sentence.slice(0, namesAt)}
        <AppText variant="label" direction={directionOf(actor?.displayName ?? '')}>
          {names}
        </AppText>
        {`${sentence.slice(namesAt + names.length)} `}
        <AppText variant="caption" color="secondary" direction={direction}>
          {`· ${age}`.replace(/ /g, '\u00a0')}
        </AppText>
      </AppText>
      {excerpt !== '' && (
        <AppText variant="small" color="secondary" numberOfLines={item.commentId ? 2 : 1}>
          {excerpt}
        </AppText>
      )}
    </InboxRow>
  );
}

const styles = StyleSheet.create({
  kind: {
    position: 'absolute',
    end: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corners.pill,
  },
  thumb: { width: 40, height: sizes.control, borderRadius: corners.small },
  follow: { maxWidth: '34%', marginStart: space.sm, marginEnd: space.lg },
});
