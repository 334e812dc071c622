import { messageTextSchema } from '@cooking/core/message';
import type { Person } from '@cooking/core/profile';
import xorBy from 'lodash/xorBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { wishMessage } from '@/entities/message';
import { useFriendsByName } from '@/entities/presence';
import { useMyId } from '@/entities/session';
import { copyLink, linkTo } from '@/entities/share';
import {
  AppText,
  BareInput,
  Button,
  Divider,
  ErrorText,
  showToast,
  Skeleton,
} from '@/shared/components';
import type { Loadable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeCode, describeError, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { TypingSheet } from '@/widgets/typing-sheet';
import { FriendPicker } from './friend-picker';
import { RecipeTextTile } from './recipe-text-tile';
import { shareOutside } from './share-outside';
import type { ShareSheetProps } from './share-sheet';
import { IconTile, TILE_ROW_HEIGHT } from './tile';

export function ShareChoices({
  subject,
  audience = 'everyone',
  recipeId,
  onClose,
}: ShareSheetProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const online = useOnline();
  const opensForOthers = audience !== 'private';
  const { query, friends } = useFriendsByName(opensForOthers);
  const [chosen, setChosen] = useState<Person[]>([]);
  const [note, setNote] = useState('');
  const fault = messageTextSchema.safeParse(note).error?.issues[0]?.message;

  function send(): void {
    for (const friend of chosen)
      void wishMessage(myId, friend, { text: note.trim(), photoPath: null, subject });
    showToast(t(online ? 'share.sent' : 'share.queued'));
    onClose();
  }

  return (
    <TypingSheet title={t('share.share')} unsaved={note.trim() !== ''} onClose={onClose}>
      {audience !== 'everyone' && (
        <AppText variant="small" color="secondary">
          {t(`share.only-${audience}`)}
        </AppText>
      )}
      {opensForOthers &&
        (friends ? (
          <FriendPicker
            chosen={chosen}
            onToggle={(friend) => setChosen((others) => xorBy(others, [friend], 'id'))}
          />
        ) : (
          <FriendsMissing {...query} />
        ))}
      <Divider />
      {chosen.length > 0 ? (
        <View style={styles.sending}>
          <NoteField value={note} onChangeText={setNote} />
          {fault !== undefined && <ErrorText>{describeCode(t, fault)}</ErrorText>}
          <Button
            compact
            label={t('share.sendTo', { count: chosen.length })}
            disabled={fault !== undefined}
            onPress={send}
          />
        </View>
      ) : (
        <View style={styles.ways}>
          {opensForOthers && (
            <>
              <IconTile
                icon="link-outline"
                label={t('share.copyLink')}
                onPress={() => copyLink(subject)}
              />
              <IconTile
                icon="share-outline"
                label={t('share.otherApps')}
                onPress={() => shareOutside(subject, linkTo(subject))}
              />
            </>
          )}
          {recipeId !== undefined && <RecipeTextTile id={recipeId} />}
        </View>
      )}
    </TypingSheet>
  );
}

/** It takes its colours inside the sheet, which may be opened from a dark screen. */
function NoteField(props: TextInputProps): ReactElement {
  const label = useText()('share.note');
  const style = [styles.note, { backgroundColor: useColors().chip }];
  return <BareInput {...props} aria-label={label} placeholder={label} style={style} />;
}

function FriendsMissing({ error, refetch }: Loadable<unknown>): ReactElement {
  const t = useText();
  const online = useOnline();
  if (online && !error) return <Skeleton height={TILE_ROW_HEIGHT} />;
  return (
    <>
      <AppText variant="small" color="secondary">
        {`${t('share.friendsMissing')} ${describeError(t, error)}`}
      </AppText>
      {online && (
        <Button compact look="tinted" label={t('common.retry')} onPress={() => refetch()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sending: { minHeight: TILE_ROW_HEIGHT, gap: space.sm },
  ways: {
    minHeight: TILE_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.md,
  },
  note: { minHeight: sizes.touch, paddingHorizontal: space.lg, borderRadius: corners.pill },
});
