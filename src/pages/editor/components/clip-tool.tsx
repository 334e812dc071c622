import { SPEEDS, type Clip } from '@cooking/core/editing';
import type { ReactElement } from 'react';
import { changeProject } from '@/entities/editing';
import { ChoiceChips } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { ToolProps } from '../model/selection';
import { PieceStrip } from './piece-strip';
import { SpanSliders } from './span-sliders';

export function ClipTool(props: ToolProps): ReactElement | null {
  const t = useText();
  const { id, project } = props.draft;
  const clip = project.clips[props.index];
  if (!clip) return null;
  const setClips = (clips: Clip[]): void => changeProject(id, { clips });
  const change = (changes: Partial<Clip>): void =>
    setClips(project.clips.map((other) => (other === clip ? { ...clip, ...changes } : other)));
  return (
    <>
      <PieceStrip
        {...props}
        pieces={project.clips}
        nameOf={(number) => t('create.clipNumber', { number })}
        onChange={setClips}
      />
      <SpanSliders key={clip.path} span={clip} lengthSec={clip.lengthSec} onChange={change} />
      <ChoiceChips
        label={t('create.speed')}
        choices={SPEEDS}
        nameOf={(speed) => `${speed}×`}
        value={clip.speed}
        onChange={(speed) => change({ speed })}
      />
    </>
  );
}
