import { chosenReactions, likeCountOf } from '@cooking/core/reaction';
import { reactionCountOf, type ReactorGroup } from '@cooking/core/reaction';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReactors, type Reacting } from '@/entities/reaction';
import {
  AppText,
  ChipWrap,
  Divider,
  Icon,
  PagedList,
  RowsSkeleton,
  Sheet,
  Tappable,
} from '@/shared/components';
import { sizes, space, useColors } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { FollowButton, PersonRow } from '@/widgets/person';
import { Emoji } from './emoji';

type ReactorsSheetProps = { reacting: Reacting; onClose: () => void };

export function ReactorsSheet({ reacting, onClose }: ReactorsSheetProps): ReactElement {
  const t = useText();
  const { accent } = useColors();
  const { target, tally } = reacting;
  const reactions = chosenReactions(tally);
  const likes = likeCountOf(tally);
  const [group, setGroup] = useState<ReactorGroup>((likes === 0 && reactions[0]) || 'like');
  const query = useReactors(target, group);

  return (
    <Sheet title={t('reaction.who')} heightShare={0.6} onClose={onClose}>
      <ChipWrap role="tablist" style={{ paddingHorizontal: space.lg }}>
        {(['like', ...reactions] as const).map((one) => {
          const count = formatCount(t, one === 'like' ? likes : reactionCountOf(tally, one));
          return (
            <Tappable
              key={one}
              role="tab"
              label={`${t(`reaction.${one}`)}, ${count}`}
              aria-selected={one === group}
              style={[styles.tab, one === group && { borderColor: accent }]}
              onPress={() => setGroup(one)}
            >
              {one === 'like' ? (
                <Icon name="heart" size={20} color="accent" />
              ) : (
                <Emoji of={[one]} size={18} />
              )}
              <AppText variant="label" color={one === group ? 'text' : 'secondary'}>
                {count}
              </AppText>
            </Tappable>
          );
        })}
      </ChipWrap>
      <Divider />
      <PagedList
        query={query}
        skeleton={<RowsSkeleton />}
        empty={{
          icon: 'people-outline',
          title: t('reaction.nobody'),
          hint: t('reaction.nobodyHint'),
        }}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            end={<FollowButton person={item} />}
            onPress={() => {
              onClose();
              router.push(routes.person(item.id));
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tab: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
