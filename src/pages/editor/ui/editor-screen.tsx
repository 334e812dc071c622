import { hasMedia, isOnItsWay } from '@cooking/core/publishing';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useDraft } from '@/entities/publishing';
import { Notice, QueryView, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { DarkScreen } from '@/widgets/dark-screen';
import { Workbench } from '../components/workbench';

export function EditorScreen(): ReactElement {
  const t = useText();
  const query = useDraft(useLocalSearchParams<{ id: string }>().id);
  const draft = query.data;
  if (draft && hasMedia(draft.project) && !isOnItsWay(draft)) {
    return (
      <DarkScreen>
        <Workbench draft={draft} />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen>
      <ScreenHeader title={t('common.edit')} />
      <QueryView query={query} skeleton={null}>
        {() => (
          <Notice
            icon="film-outline"
            title={t('create.draftGone')}
            hint={t('create.draftGoneHint')}
            action={{ label: t('create.drafts'), onPress: () => router.dismissTo(routes.create) }}
          />
        )}
      </QueryView>
    </DarkScreen>
  );
}
