import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rendering } from '@/entities/editing';
import { AppText, Button, ErrorText } from '@/shared/components';
import { ProgressBar } from '@/shared/components/progress-bar';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';

/** Lies over the preview for as long as it is not yet what viewers will get. */
export function RenderStatus({ rendering }: { rendering: Rendering }): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const card = [styles.card, { backgroundColor: colors.raised }];
  if (rendering.state === 'done') return null;
  if (rendering.state === 'running') {
    return (
      <View style={card}>
        <StayAwake />
        <View style={styles.words}>
          <AppText variant="label">{t('create.rendering')}</AppText>
          <ProgressBar
            label={t('create.rendering')}
            done={Math.round(100 * rendering.share)}
            total={100}
          />
        </View>
        <Button compact look="plain" label={t('common.cancel')} onPress={rendering.cancel} />
      </View>
    );
  }
  const { error, resume } = rendering;
  return (
    <View style={card}>
      <View style={styles.words}>
        {error ? (
          <ErrorText>{describeError(t, error)}</ErrorText>
        ) : (
          <AppText variant="label">{t('create.notRendered')}</AppText>
        )}
      </View>
      {resume && (
        <Button
          compact
          look="plain"
          label={t(error ? 'common.retry' : 'common.continue')}
          onPress={resume}
        />
      )}
    </View>
  );
}

/** A phone that locks stops its encoder. */
function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: space.sm,
    start: space.sm,
    end: space.sm,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.card,
  },
  words: { flex: 1, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
});
