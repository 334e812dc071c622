import type { Face } from '@cooking/core/cookbook';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeptPicture } from '@/entities/cookbook';
import { useBelievedMinutes } from '@/entities/cookbook-search';
import { AppText, Icon, Skeleton } from '@/shared/components';
import { corners, sizes, space, textVariants, useColors } from '@/shared/design';
import { formatDuration, useText, type Translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Picture } from '@/widgets/picture';

export const CARD_COLUMNS = 2;
const CARD_MARGIN = space.md / 2;
export const GRID_STYLE = { paddingHorizontal: space.lg - CARD_MARGIN };

const PICTURE_RATIO = 5 / 4;
const WORDS_HEIGHT = 2 * textVariants.label.lineHeight + textVariants.caption.lineHeight;

/** With its margins, at the usual text size. */
export function cardHeightIn(windowWidth: number): number {
  const gridWidth = Math.min(windowWidth, sizes.column) - 2 * GRID_STYLE.paddingHorizontal;
  const pictureWidth = gridWidth / CARD_COLUMNS - 2 * CARD_MARGIN;
  return pictureWidth / PICTURE_RATIO + WORDS_HEIGHT + space.xs + 2 * space.sm;
}

export type CardProps = {
  id: string;
  title: string;
  /** Null for a placeholder. */
  face: Face | null;
  rating?: number | null;
  changed?: boolean;
  own?: boolean;
  /** Given while cards are being selected. */
  selected?: boolean;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
};

export function openFace({ id, kind }: Face): void {
  router.push(kind === 'video' ? routes.post(id) : routes.recipe(id));
}

function detailOf(t: Translate, { face, rating, own }: CardProps, minutes: number | null): string {
  if (!face) return t('cookbook.gone');
  const { kind, credit, author } = face;
  const length =
    kind === 'video' ? t('cookbook.video') : minutes && formatDuration(t, minutes * 60);
  return [rating && `★ ${rating}`, length, credit ?? (!own && author.displayName)]
    .filter(Boolean)
    .join(' · ');
}

const CardPicture = memo(function CardPicture(props: {
  path: string | null;
  gone: boolean;
}): ReactElement {
  const fallback = props.gone ? <Icon name="eye-off-outline" size={28} color="secondary" /> : null;
  return <Picture {...useKeptPicture(props.path)} fallback={fallback} style={styles.picture} />;
});

const CookMark = memo(function CookMark(): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: useColors().raised }]}>
      <Icon name="flame" size={18} color="accent" />
    </View>
  );
});

/** Every card is redrawn on each keystroke, so it does without `Tappable` and its animation. */
export const Card = memo(function Card(props: CardProps): ReactElement {
  const { id, face, changed, selected, onPress, onLongPress } = props;
  const t = useText();
  const colors = useColors();
  const title = props.title || t('cookbook.video');
  const detail = detailOf(t, props, useBelievedMinutes(face));
  const selecting = selected !== undefined;
  return (
    <View style={styles.card}>
      <Pressable
        style={({ pressed }) => pressed && styles.pressed}
        role={selecting ? 'checkbox' : 'link'}
        aria-checked={selected}
        aria-label={[title, detail, changed && t('cookbook.changed')].filter(Boolean).join(', ')}
        onPress={() => onPress(id)}
        onLongPress={onLongPress && (() => onLongPress(id))}
      >
        <CardPicture path={face?.picturePath ?? null} gone={!face} />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
        {changed && (
          <View style={[styles.badge, { backgroundColor: colors.cautionTint }]}>
            <AppText variant="caption" weight="SemiBold" color="caution">
              {t('cookbook.changed')}
            </AppText>
          </View>
        )}
        {selecting && (
          <View style={styles.corner}>
            <View
              style={[styles.disc, { backgroundColor: selected ? colors.action : colors.raised }]}
            >
              <Icon
                name={selected ? 'checkmark' : 'ellipse-outline'}
                color={selected ? 'onAction' : 'secondary'}
              />
            </View>
          </View>
        )}
      </Pressable>
      {face?.kind === 'recipe' && !selecting && (
        <Pressable
          role="button"
          aria-label={t('cookbook.cook', { title })}
          style={({ pressed }) => [styles.corner, pressed && styles.pressed]}
          onPress={() => router.push(routes.cookMode(id))}
        >
          <CookMark />
        </Pressable>
      )}
    </View>
  );
});

export function CardsSkeleton(): ReactElement {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {[0, 1, 2, 3, 4, 5].map((cell) => (
        <View key={cell} style={{ width: '50%', gap: space.sm, padding: CARD_MARGIN }}>
          <Skeleton {...styles.picture} />
          <Skeleton width="80%" height={14} />
          <Skeleton width="50%" height={12} marginBottom={space.md} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, marginTop: space.xs, marginBottom: space.sm },
  pressed: { opacity: 0.7, transform: [{ scale: 0.96 }] },
  picture: { aspectRatio: PICTURE_RATIO, borderRadius: corners.card },
  // Rows of one height let the list reuse them without laying itself out again.
  words: { minHeight: WORDS_HEIGHT, marginTop: space.sm },
  badge: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.pill,
  },
  corner: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touch + space.xs,
    height: sizes.touch + space.xs,
    padding: space.sm,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corners.pill },
});
