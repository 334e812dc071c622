import type { PostDraft } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTrackSample } from '@/entities/editing';
import { Button } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { LookChoices } from '@/widgets/look-choices';

type StylePanelProps = { draft: PostDraft; filming: boolean; onClose: () => void };

/** Takes the shutter's place, so that each choice can be seen in the viewfinder above it. */
export function StylePanel({ draft, filming, onClose }: StylePanelProps): ReactElement {
  const t = useText();
  useTrackSample(filming ? draft.project.music : null);
  return (
    <View
      style={{ maxHeight: '45%', gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md }}
    >
      <ScrollView contentContainerStyle={{ gap: space.xs }}>
        <LookChoices draft={draft} withMusic={filming} />
      </ScrollView>
      <Button compact label={t('common.done')} onPress={onClose} />
    </View>
  );
}
