import { totalSec } from '@cooking/core/editing';
import { isOnItsWay, isWorthKeeping, type PostDraft } from '@cooking/core/publishing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { removeDraft, useDrafts } from '@/entities/publishing';
import {
  AppText,
  ConfirmSheet,
  IconButton,
  QueryState,
  RowsSkeleton,
  Tappable,
} from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { formatClock, formatDate, useLanguage, useText } from '@/shared/i18n';
import { DraftCover, openDraft } from '@/widgets/uploads';

const row = { flexDirection: 'row', alignItems: 'center', gap: space.md } as const;

export function DraftList(): ReactElement {
  const t = useText();
  const query = useDrafts();
  const drafts = query.data?.filter((draft) => isWorthKeeping(draft) && !isOnItsWay(draft));
  return (
    <View style={{ gap: space.sm }}>
      <AppText role="heading" variant="strong">
        {t('create.drafts')}
      </AppText>
      {!drafts && <QueryState query={query} skeleton={<RowsSkeleton />} />}
      {drafts?.length === 0 && (
        <AppText variant="small" color="secondary">
          {t('create.noDrafts')}
        </AppText>
      )}
      {drafts?.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

function DraftRow({ draft }: { draft: PostDraft }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const [deleting, setDeleting] = useState(false);
  const { clips, photos } = draft.project;
  const title = draft.details?.caption.trim() || t('create.untitled');
  const still = t(photos.length > 0 ? 'create.type-photo' : 'create.type-recipe');
  const what = clips.length > 0 ? formatClock(Math.ceil(totalSec(clips))) : still;
  return (
    <View style={row}>
      <Tappable
        role="link"
        label={title}
        style={[row, { flex: 1 }]}
        onPress={() => openDraft(draft)}
      >
        <DraftCover draft={draft} width={sizes.control} />
        <View style={{ flex: 1 }}>
          <AppText numberOfLines={1}>{title}</AppText>
          <AppText variant="small" color="secondary">
            {`${what} · ${formatDate(language, draft.updatedAt)}`}
          </AppText>
        </View>
      </Tappable>
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={t('create.deleteDraft')}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <ConfirmSheet
          title={t('create.deleteDraft')}
          hint={t('create.cannotUndo')}
          confirmLabel={t('common.delete')}
          onConfirm={() => removeDraft(draft.id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
}
