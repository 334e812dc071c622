import { moved } from '@cooking/core/editing';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip, ChipWrap, ConfirmSheet, DirectionView, IconButton } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { ToolProps } from '../model/selection';

type PieceStripProps<Piece> = ToolProps & {
  pieces: Piece[];
  nameOf: (number: number) => string;
  onChange: (pieces: Piece[]) => void;
};

/** Chooses, moves, removes and adds clips or photos. Like a timeline, it runs left to right. */
export function PieceStrip<Piece extends { path: string }>({
  draft,
  index,
  pieces,
  nameOf,
  onChoose,
  onChange,
}: PieceStripProps<Piece>): ReactElement {
  const t = useText();
  const [removing, setRemoving] = useState(false);

  function moveTo(place: number): void {
    onChange(moved(pieces, index, place));
    onChoose(place);
  }

  return (
    <>
      <DirectionView direction="ltr" style={{ flexDirection: 'row' }}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <ChipWrap role="radiogroup" style={{ flexWrap: 'nowrap' }}>
            {pieces.map(({ path }, place) => (
              <Chip
                key={path}
                role="radio"
                label={nameOf(place + 1)}
                selected={place === index}
                onPress={() => onChoose(place)}
              />
            ))}
          </ChipWrap>
          <IconButton
            icon="add-circle-outline"
            color="action"
            label={t('create.addMore')}
            onPress={() => router.replace(routes.camera({ draft: draft.id }))}
          />
        </ScrollView>
        {pieces.length > 1 && (
          <>
            <IconButton
              icon="arrow-back"
              label={t('create.moveEarlier')}
              disabled={index === 0}
              onPress={() => moveTo(index - 1)}
            />
            <IconButton
              icon="arrow-forward"
              label={t('create.moveLater')}
              disabled={index === pieces.length - 1}
              onPress={() => moveTo(index + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={t('common.remove')}
              onPress={() => setRemoving(true)}
            />
          </>
        )}
      </DirectionView>
      {removing && (
        <ConfirmSheet
          title={nameOf(index + 1)}
          hint={t('create.cannotUndo')}
          confirmLabel={t('common.remove')}
          onConfirm={() => onChange(pieces.filter((_, place) => place !== index))}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
