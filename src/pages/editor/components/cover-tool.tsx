import { totalSec } from '@cooking/core/editing';
import type { PostDraft } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { changeProject } from '@/entities/editing';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { DraftCover } from '@/widgets/uploads';
import { LabelledSlider } from './labelled-slider';

const COVER_WIDTH = 84;

export function CoverTool({ draft }: { draft: PostDraft }): ReactElement {
  const t = useText();
  const lengthSec = totalSec(draft.project.clips);
  return (
    <>
      <LabelledSlider
        label={t('create.tool-cover')}
        value={Math.min(draft.project.coverSec, lengthSec)}
        most={lengthSec}
        onChange={(coverSec) => changeProject(draft.id, { coverSec })}
      />
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.lg }}>
        <DraftCover draft={draft} width={COVER_WIDTH} />
        <AppText variant="small" color="secondary" style={{ flex: 1 }}>
          {t('create.coverHint')}
        </AppText>
      </View>
    </>
  );
}
