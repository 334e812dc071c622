import { dietName } from '@cooking/core/diet';
import type { Conflict, RecipeContent } from '@cooking/core/recipe';
import { isList, withOtherVersion } from '@cooking/core/recipe-merge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Paragraphs } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { placeName, versionWords } from './describe-version';

type ConflictChoicesProps = {
  content: RecipeContent;
  conflicts: readonly Conflict[];
  /** The address of the content's photo, if only this device has it. */
  photoUri?: string;
  /** `other` is false if the cook keeps what the content has. */
  onChoose: (conflict: Conflict, other: boolean) => void;
};

/** Both versions of each place that was changed on two devices. */
export function ConflictChoices(props: ConflictChoicesProps): ReactElement | null {
  const { content, conflicts, photoUri, onChoose } = props;
  const t = useText();
  const language = useLanguage();
  const colors = useColors();
  if (conflicts.length === 0) return null;

  const choice = (conflict: Conflict): ReactElement => (
    <>
      <Version
        name={t('sync.versionNow')}
        content={content}
        conflict={conflict}
        photoUri={photoUri}
        onKeep={() => onChoose(conflict, false)}
      />
      <Version
        name={t('sync.versionOther')}
        content={withOtherVersion(content, conflict)}
        conflict={conflict}
        onKeep={() => onChoose(conflict, true)}
      />
    </>
  );
  const dietNotice = (conflict: Conflict): ReactElement => (
    <View style={[styles.version, { backgroundColor: colors.raised }]}>
      <AppText style={styles.words}>
        {t('sync.dietsRuledOut', {
          diets: (conflict.other.diets ?? []).map((diet) => dietName(diet, language)).join(' · '),
        })}
      </AppText>
      <Button
        compact
        look="tinted"
        label={t('cookbook.gotIt')}
        onPress={() => onChoose(conflict, false)}
      />
    </View>
  );

  return (
    <View style={[styles.card, { backgroundColor: colors.cautionTint }]}>
      <View style={styles.header}>
        <Icon name="git-compare-outline" color="caution" />
        <View style={{ flex: 1 }}>
          <AppText role="heading" variant="label" color="caution">
            {t('sync.conflicts')}
          </AppText>
          <AppText variant="small" color="caution">
            {t('sync.conflictsHint')}
          </AppText>
        </View>
      </View>
      {conflicts.map((conflict) => (
        <View key={conflict.id} style={{ gap: space.sm }}>
          <AppText variant="label">{placeName(t, content, conflict)}</AppText>
          {conflict.part === 'diets' ? dietNotice(conflict) : choice(conflict)}
        </View>
      ))}
    </View>
  );
}

type VersionProps = Pick<ConflictChoicesProps, 'content' | 'photoUri'> & {
  name: string;
  conflict: Conflict;
  onKeep: () => void;
};

function Version({ name, content, conflict, photoUri, onKeep }: VersionProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const words = versionWords(t, useLanguage(), content, conflict).join('\n');
  const photoPath = conflict.part === 'photo' ? content.photoPath : null;
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.version, { backgroundColor: colors.raised }]}
    >
      <View style={styles.words}>
        <AppText variant="caption" color="secondary">
          {name}
        </AppText>
        {photoPath !== null && <Picture path={photoPath} uri={photoUri} style={styles.photo} />}
        {words !== '' && <Paragraphs text={words} />}
        {photoPath === null && words === '' && (
          <AppText color="secondary">
            {t(isList(conflict.part) ? 'sync.lineRemoved' : 'sync.leftBlank')}
          </AppText>
        )}
      </View>
      <Button compact look="tinted" label={t('sync.keep')} onPress={onKeep} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, borderRadius: corners.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  version: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: corners.field,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  photo: { width: 120, height: 88, marginTop: space.xs, borderRadius: corners.field },
});
