import { COMMENT_AUDIENCES } from '@cooking/core/comment';
import type { ReactElement } from 'react';
import { useCommentSettings, wishCommentSetting } from '@/entities/comment';
import {
  ChoiceChips,
  Divider,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/shared/components';
import { useText } from '@/shared/i18n';
import { FilteredWords } from '../components/filtered-words';

export function CommentSettingsScreen(): ReactElement {
  const t = useText();
  const query = useCommentSettings();
  return (
    <Screen>
      <ScreenHeader title={t('comment.settings')} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ audience, filteredWords }) => (
          <ScreenBody>
            <ChoiceChips
              label={t('comment.audience')}
              choices={COMMENT_AUDIENCES}
              nameOf={(choice) => t(`comment.audience-${choice}`)}
              value={audience}
              onChange={(choice) => wishCommentSetting('audience', choice)}
            />
            <Divider />
            <FilteredWords
              words={filteredWords}
              onChange={(words) => wishCommentSetting('filteredWords', words)}
            />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
