import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Band, IconButton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { SearchBox } from '@/widgets/search-filters';

type SearchHeaderProps = {
  text: string;
  onType: (text: string) => void;
  onSubmit: () => void;
  onLeave?: () => void;
};

export function SearchHeader({ onLeave, ...box }: SearchHeaderProps): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  return (
    <Band>
      <View
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          marginTop: insets.top,
          paddingVertical: space.md,
          paddingStart: onLeave ? space.xs : space.lg,
          paddingEnd: space.lg,
        }}
      >
        {onLeave && (
          <IconButton icon="chevron-back" label={t('search.newSearch')} onPress={onLeave} />
        )}
        <View style={{ flex: 1 }}>
          <SearchBox label={t('common.tabSearch')} placeholder={t('search.placeholder')} {...box} />
        </View>
      </View>
    </Band>
  );
}
