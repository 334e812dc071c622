import { hasMedia, isRendered, startingDetails, typesFor } from '@cooking/core/publishing';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import { changeDraft, queueDraft, useDraft } from '@/entities/publishing';
import {
  AppText,
  ChoiceChips,
  QueryState,
  RowsSkeleton,
  Screen,
  ScreenHeader,
} from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goHome, routes } from '@/shared/navigation';
import { PostForm } from '@/widgets/post-form';
import { DraftCover } from '@/widgets/uploads';

const COVER_WIDTH = 72;

/** Publishes a draft or, where the route names none, a written recipe. */
export function PublishScreen(): ReactElement {
  const t = useText();
  const [newId] = useState(randomUUID);
  const { id = newId } = useLocalSearchParams<{ id?: string }>();
  const query = useDraft(id);
  const account = useAccount();
  const draft = query.data;

  if (!draft || !account.data) {
    return (
      <Screen>
        <ScreenHeader title={t('create.newPost')} />
        <QueryState query={draft ? account : query} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  }
  if (hasMedia(draft.project) && !isRendered(draft)) return <Redirect href={routes.editor(id)} />;

  // Undoing every clip leaves the last rendering behind, and that must not be posted.
  const output = hasMedia(draft.project) ? draft.output : null;
  const types = typesFor(output?.media ?? null);
  const type = types.find((choice) => choice === draft.type) ?? types[0];
  return (
    <Screen>
      <PostForm
        title={t('create.newPost')}
        submitLabel={t('create.publish')}
        details={draft.details ?? startingDetails(account.data)}
        recipe={type === 'recipe' ? 'required' : 'optional'}
        onChange={(details) => changeDraft(id, { details })}
        onSubmit={(details) => queueDraft(id, { type, details, output })}
        onSubmitted={goHome}
      >
        {output && (
          <View style={{ flexDirection: 'row', gap: space.lg }}>
            <DraftCover draft={draft} width={COVER_WIDTH} />
            <View style={{ flex: 1 }}>
              <ChoiceChips
                label={t('create.postAs')}
                choices={types}
                nameOf={(choice) => t(`create.type-${choice}`)}
                value={type}
                onChange={(choice) => changeDraft(id, { type: choice })}
              />
              {type === 'story' && (
                <AppText variant="small" color="secondary">
                  {t('create.storyHint')}
                </AppText>
              )}
            </View>
          </View>
        )}
      </PostForm>
    </Screen>
  );
}
