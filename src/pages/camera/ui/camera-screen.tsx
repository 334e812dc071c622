import { remixModeSchema } from '@cooking/core/post';
import { isWorthKeeping } from '@cooking/core/publishing';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { draftOf, removeDraft, useBecomeCreator, useDraft } from '@/entities/publishing';
import { QueryState, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { DarkScreen } from '@/widgets/dark-screen';
import { RemixStart } from '../components/remix-start';
import { Studio } from '../components/studio';

type CameraLink = Partial<Record<'draft' | 'remix' | 'mode', string>>;

export function CameraScreen(): ReactElement {
  const t = useText();
  const [newId] = useState(randomUUID);
  const { draft: id = newId, remix: sourceId, mode } = useLocalSearchParams<CameraLink>();
  const query = useDraft(id);
  const draft = query.data;
  useBecomeCreator();
  useEffect(
    () => () => {
      if (!isWorthKeeping(draftOf(id))) removeDraft(id);
    },
    [id],
  );

  if (draft && (!sourceId || draft.project.remix)) {
    return (
      <DarkScreen>
        <Studio draft={draft} />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen>
      <ScreenHeader title={t('create.camera')} />
      {draft && sourceId ? (
        <RemixStart
          draftId={id}
          sourceId={sourceId}
          mode={remixModeSchema.catch('duet').parse(mode)}
        />
      ) : (
        <QueryState query={query} skeleton={null} />
      )}
    </DarkScreen>
  );
}
