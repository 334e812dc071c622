import type { Correction } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { correctionText } from '@/widgets/search-filters';
import type { SearchProps } from '../model/current-search';

export function CorrectionNote({
  search: { query, change },
  correction,
}: SearchProps & { correction: Correction }): ReactElement {
  const t = useText();
  return (
    <View style={{ alignItems: 'flex-start', paddingHorizontal: space.lg, paddingTop: space.md }}>
      <AppText variant="strong">{correctionText(t, correction)}</AppText>
      <Button
        compact
        look="plain"
        label={t('search.searchInstead')}
        style={{ maxWidth: '100%', paddingHorizontal: 0 }}
        onPress={() => change({ query: { ...query, correctTypos: false } })}
      />
    </View>
  );
}
