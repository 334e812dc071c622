import type { Post } from '@cooking/core/post';
import type { Explanation, ExclusionFinding } from '@cooking/core/search';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, SchemeContext, space, stage } from '@/shared/design';
import { formatClock, formatDuration, useLanguage, useText } from '@/shared/i18n';
import { doubtLines, DoubtLines } from '@/widgets/food-findings';
import { Picture } from '@/widgets/picture';
import { reasonText } from '@/widgets/search-filters';
import { leftOutText } from '../model/left-out-text';
import { MissingLine } from './missing-line';

type DishRowProps = Explanation & {
  title: string;
  byline: string;
  picture: { path: string | null; uri?: string | null };
  videoSec?: number | null;
  recipe: Post['recipe'];
  /** Why it needs a label check. */
  findings?: ExclusionFinding[];
  end?: ReactNode;
  onPress: () => void;
};

/** A recipe or a video among the results, with why it is there. */
export function DishRow({
  title,
  byline,
  picture,
  videoSec = null,
  recipe,
  reasons,
  missing,
  leftOut,
  findings = [],
  end,
  onPress,
}: DishRowProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const time = recipe?.totalMinutes && formatDuration(t, recipe.totalMinutes * 60);
  const facts = [byline, time].filter(Boolean).map(String);
  const why = reasonText(t, language, reasons);
  const lack = leftOutText(t, leftOut);
  const doubts = doubtLines(t, language, findings);
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Tappable
          role="link"
          label={title}
          accessibilityHint={[...facts, ...doubts, why, lack].filter(Boolean).join('. ')}
          style={[styles.line, styles.main]}
          onPress={onPress}
        >
          <View>
            <Picture
              {...picture}
              style={[styles.picture, videoSec !== null && { aspectRatio: 3 / 4 }]}
            />
            {videoSec !== null && (
              <SchemeContext value="dark">
                <View style={[styles.line, styles.length]}>
                  <Icon name="play" size={10} />
                  <AppText variant="caption">{formatClock(videoSec)}</AppText>
                </View>
              </SchemeContext>
            )}
          </View>
          <View style={{ flex: 1, gap: space.xs / 2 }}>
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            <View style={[styles.line, { gap: space.md }]}>
              {facts.map((fact) => (
                <AppText
                  key={fact}
                  variant="small"
                  color="secondary"
                  numberOfLines={1}
                  style={{ flexShrink: fact === time ? 0 : 1 }}
                >
                  {fact}
                </AppText>
              ))}
            </View>
            <DoubtLines lines={doubts} />
            {why !== '' && (
              <AppText variant="caption" color="secondary">
                {why}
              </AppText>
            )}
            {lack !== '' && (
              <AppText variant="caption" color="action">
                {lack}
              </AppText>
            )}
          </View>
        </Tappable>
        {end}
      </View>
      {missing && recipe && <MissingLine recipe={recipe} missing={missing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.sm, paddingStart: space.lg, paddingEnd: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, gap: space.md },
  picture: { width: 88, aspectRatio: 1, borderRadius: corners.field },
  length: {
    position: 'absolute',
    start: space.xs,
    bottom: space.xs,
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corners.pill,
    backgroundColor: stage.scrim,
  },
});
