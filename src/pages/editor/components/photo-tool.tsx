import { PHOTO_SHAPES, type Photo } from '@cooking/core/editing';
import type { ReactElement } from 'react';
import { changeProject } from '@/entities/editing';
import { Button, ChoiceChips } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { ToolProps } from '../model/selection';
import { LabelledSlider } from './labelled-slider';
import { PieceStrip } from './piece-strip';

export function PhotoTool(props: ToolProps): ReactElement | null {
  const t = useText();
  const { id, project } = props.draft;
  const photo = project.photos[props.index];
  if (!photo) return null;
  const setPhotos = (photos: Photo[]): void => changeProject(id, { photos });
  const change = (changes: Partial<Photo>): void =>
    setPhotos(project.photos.map((other) => (other === photo ? { ...photo, ...changes } : other)));
  return (
    <>
      <PieceStrip
        {...props}
        pieces={project.photos}
        nameOf={(number) => t('create.photoNumber', { number })}
        onChange={setPhotos}
      />
      <ChoiceChips
        label={t('create.crop')}
        choices={PHOTO_SHAPES}
        nameOf={(shape) => t(`create.shape-${shape}`)}
        value={photo.shape}
        onChange={(shape) => change({ shape })}
      />
      {photo.shape !== 'whole' && (
        <LabelledSlider
          label={t('create.position')}
          timed={false}
          value={photo.focus}
          most={1}
          onChange={(focus) => change({ focus })}
        />
      )}
      <Button
        compact
        look="outlined"
        icon="refresh"
        label={t('create.rotate')}
        onPress={() => change({ quarterTurns: (photo.quarterTurns + 1) % 4 })}
      />
    </>
  );
}
