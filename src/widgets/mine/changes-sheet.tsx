import type { Version, VersionLine } from '@cooking/core/cookbook';
import { allergenName } from '@cooking/core/food';
import type { Recipe } from '@cooking/core/recipe';
import { changesSince, type Difference } from '@cooking/core/recipe-changes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Sheet } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { formatDuration, useLanguage, useText } from '@/shared/i18n';

const WARNINGS = [
  { verdict: 'contains', color: 'error', tint: 'errorTint' },
  { verdict: 'check-label', color: 'caution', tint: 'cautionTint' },
] as const;

function Line({ text, added }: { text: string; added: boolean }): ReactElement {
  const t = useText();
  const label = t(added ? 'cookbook.lineAdded' : 'cookbook.lineRemoved', { text });
  return (
    <View accessible role="group" aria-label={label} style={styles.line}>
      <Icon name={added ? 'add' : 'remove'} color={added ? 'good' : 'secondary'} />
      <AppText
        color={added ? 'good' : 'secondary'}
        style={{ flex: 1, textDecorationLine: added ? 'none' : 'line-through' }}
      >
        {text}
      </AppText>
    </View>
  );
}

type PartProps<Value> = { title: string; of: Difference<Value>; textOf?: (value: Value) => string };

function Part<Value>({ title, of, textOf = String }: PartProps<Value>): ReactElement | null {
  const t = useText();
  const { removed, added, reordered } = of;
  if (removed.length + added.length === 0 && !reordered) return null;
  return (
    <View style={{ gap: space.xs }}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      {[...removed, ...added].map((value, at) => (
        <Line key={at} text={textOf(value)} added={at >= removed.length} />
      ))}
      {reordered && <AppText color="secondary">{t('cookbook.reordered')}</AppText>}
    </View>
  );
}

type ChangesSheetProps = {
  before: Version;
  recipe: Recipe;
  onAcknowledge: () => void;
  onClose: () => void;
};

export function ChangesSheet({
  before,
  recipe,
  onAcknowledge,
  onClose,
}: ChangesSheetProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const colors = useColors();
  const changes = changesSince(before, recipe);
  const lineText = ({ text, timerSec }: VersionLine): string =>
    timerSec === null ? text : `${text} (${formatDuration(t, timerSec)})`;

  return (
    <Sheet title={t('cookbook.whatChanged')} onClose={onClose}>
      {WARNINGS.map(({ verdict, color, tint }) => {
        const names = changes.allergens[verdict].map((id) => allergenName(id, language));
        if (names.length === 0) return null;
        return (
          <View
            key={verdict}
            style={[styles.line, styles.warning, { backgroundColor: colors[tint] }]}
          >
            <Icon name="warning-outline" color={color} />
            <AppText variant="strong" color={color} style={{ flex: 1 }}>
              {t(`cookbook.now-${verdict}`, { names: names.join(`${t('search.comma')} `) })}
            </AppText>
          </View>
        );
      })}
      <Part title={t('cookbook.part-ingredients')} of={changes.ingredients} textOf={lineText} />
      <Part title={t('cookbook.part-steps')} of={changes.steps} textOf={lineText} />
      <Part title={t('cookbook.part-title')} of={changes.title} />
      <Part title={t('cookbook.part-yield')} of={changes.yield} />
      <Part
        title={t('cookbook.part-time')}
        of={changes.minutes}
        textOf={(minutes) => formatDuration(t, minutes * 60)}
      />
      <Button label={t('cookbook.gotIt')} onPress={onAcknowledge} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  warning: { padding: space.md, borderRadius: corners.field },
});
