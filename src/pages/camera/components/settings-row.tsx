import { SPEEDS, type Project } from '@cooking/core/editing';
import { hasMedia } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { Chip, ChipWrap } from '@/shared/components';
import { sizes } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { Settings } from '../hooks/use-shooting';

type SettingsRowProps = {
  project: Project;
  settings: Settings;
  disabled: boolean;
  onChange: (changes: Partial<Settings>) => void;
};

/** Video or photo, until the first shot settles that, and the next clip's speed. */
export function SettingsRow({
  project,
  settings,
  disabled,
  onChange,
}: SettingsRowProps): ReactElement {
  const t = useText();
  return (
    <ChipWrap style={{ justifyContent: 'space-evenly', minHeight: sizes.touch }}>
      {!hasMedia(project) && !project.remix && (
        <ChipWrap role="radiogroup" aria-label={t('create.camera')}>
          {[true, false].map((filming) => (
            <Chip
              key={String(filming)}
              role="radio"
              label={t(filming ? 'create.type-video' : 'create.type-photo')}
              selected={filming === settings.filming}
              disabled={disabled}
              onPress={() => onChange({ filming })}
            />
          ))}
        </ChipWrap>
      )}
      {settings.filming && (
        <ChipWrap role="radiogroup" aria-label={t('create.speed')}>
          {SPEEDS.map((speed) => (
            <Chip
              key={speed}
              role="radio"
              label={`${speed}×`}
              selected={speed === settings.speed}
              disabled={disabled}
              onPress={() => onChange({ speed })}
            />
          ))}
        </ChipWrap>
      )}
    </ChipWrap>
  );
}
