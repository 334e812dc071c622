import { isPastTheEnd, nextCaptionSpan, totalSec } from '@cooking/core/editing';
import { DECOR_LIMITS, type PostText } from '@cooking/core/post';
import type { PostDraft } from '@cooking/core/publishing';
import { useState, type ReactElement } from 'react';
import { changeDraft } from '@/entities/publishing';
import { AppText, Chip, ChipWrap, MenuRow } from '@/shared/components';
import { formatClock, useText } from '@/shared/i18n';
import { TextSheet } from './text-sheet';

export function TextTool({ draft: { id, decor, project } }: { draft: PostDraft }): ReactElement {
  const t = useText();
  const { texts } = decor;
  const lengthSec = totalSec(project.clips);
  const full = texts.length >= DECOR_LIMITS.texts;
  const [open, setOpen] = useState<{ index: number; text: PostText } | null>(null);
  const add = (text: PostText): void => setOpen({ index: texts.length, text });

  function replace(index: number, ...replacement: PostText[]): void {
    const changed = [...texts.slice(0, index), ...replacement, ...texts.slice(index + 1)];
    changeDraft(id, { decor: { ...decor, texts: changed } });
    setOpen(null);
  }

  return (
    <>
      <ChipWrap>
        <Chip
          icon="text"
          label={t('create.addText')}
          disabled={full}
          onPress={() => add({ text: '', place: 'top', span: null })}
        />
        {lengthSec > 0 && (
          <Chip
            icon="chatbox-ellipses-outline"
            label={t('create.addCaption')}
            disabled={full}
            onPress={() =>
              add({ text: '', place: 'bottom', span: nextCaptionSpan(texts, lengthSec) })
            }
          />
        )}
      </ChipWrap>
      {(full || (texts.length === 0 && lengthSec > 0)) && (
        <AppText variant="small" color="secondary">
          {full ? t('common.error-too-many', { limit: DECOR_LIMITS.texts }) : t('create.textHint')}
        </AppText>
      )}
      {texts.map((text, index) => (
        <MenuRow
          key={index}
          icon={text.span ? 'chatbox-ellipses-outline' : 'text'}
          label={text.text}
          end={
            text.span && (
              <AppText
                variant="small"
                color={isPastTheEnd(text, lengthSec) ? 'error' : 'secondary'}
              >
                {formatClock(text.span.fromSec)}
              </AppText>
            )
          }
          onPress={() => setOpen({ index, text })}
        />
      ))}
      {open && (
        <TextSheet
          before={open.text}
          lengthSec={lengthSec}
          onSave={(text) => replace(open.index, text)}
          onRemove={open.index < texts.length ? () => replace(open.index) : undefined}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
