import { COMMENT_KINDS, COMMENT_ORDERS, CREATOR_FILTERS } from '@cooking/core/comment';
import type { Line } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ThreadChoice } from '@/entities/comment';
import { useMyId } from '@/entities/session';
import { Chip } from '@/shared/components';
import { space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { ChipStrip } from '../chip-strip';
import { lineName } from '../labels';
import { LineSheet } from '../line-sheet';

type FilterBarProps = {
  post: Post;
  choice: ThreadChoice;
  onChoose: (choice: ThreadChoice) => void;
};

export const FilterBar = memo(function FilterBar({
  post,
  choice,
  onChoose,
}: FilterBarProps): ReactElement {
  const t = useText();
  const { border } = useColors();
  const [unanswered, ...toReview] = CREATOR_FILTERS;
  const filters =
    useMyId() === post.authorId ? [unanswered, ...COMMENT_KINDS, ...toReview] : COMMENT_KINDS;
  const [picking, setPicking] = useState(false);
  const [line, setLine] = useState<Line | null>(null);
  const byLine = choice.filter.startsWith('line:');
  const onChange = (changes: Partial<ThreadChoice>): void =>
    onChoose({ ...choice, ...changes, linkedId: undefined });

  const lineChip = post.recipe && (
    <Chip
      role="checkbox"
      label={byLine && line ? lineName(t, line) : t('comment.line')}
      aria-label={t('comment.filterByLine')}
      endIcon={byLine ? 'close' : 'chevron-down'}
      selected={byLine}
      onPress={() => (byLine ? onChange({ filter: 'all' }) : setPicking(true))}
    />
  );
  return (
    <>
      <ChipStrip key={String(byLine)}>
        <View
          role="radiogroup"
          aria-label={t('comment.order')}
          style={{ flexDirection: 'row', gap: space.sm }}
        >
          {COMMENT_ORDERS.map((order) => (
            <Chip
              key={order}
              role="radio"
              label={t(`comment.${order}`)}
              selected={order === choice.order}
              onPress={() => onChange({ order })}
            />
          ))}
        </View>
        <View style={{ width: 1, height: space.xl, backgroundColor: border }} />
        {byLine && lineChip}
        {filters.map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            label={t(`comment.filter-${filter}`)}
            endIcon={filter === choice.filter ? 'close' : undefined}
            selected={filter === choice.filter}
            onPress={() => onChange({ filter: filter === choice.filter ? 'all' : filter })}
          />
        ))}
        {!byLine && lineChip}
      </ChipStrip>
      {picking && post.recipe && (
        <LineSheet
          recipeId={post.recipe.id}
          onChoose={(picked) => {
            setLine(picked);
            onChange({ filter: `line:${picked.id}` });
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
