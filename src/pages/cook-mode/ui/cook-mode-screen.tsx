import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryState, RowsSkeleton, shownData } from '@/shared/components';
import { SchemeContext, stage } from '@/shared/design';
import { useOpenRecipe } from '@/widgets/recipe';
import { CookHeader } from '../components/cook-header';
import { CookSteps } from '../components/cook-steps';

export function CookModeScreen(): ReactElement {
  const { id, times } = useLocalSearchParams<{ id: string; times?: string }>();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const query = useOpenRecipe(id);
  const view = shownData(query);

  return (
    <SchemeContext value="dark">
      <View
        style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: stage.backdrop }}
      >
        {focused && <AwakeAndDark />}
        {view ? (
          <CookSteps key={id} view={view} linkedTimes={Number(times) || undefined} />
        ) : (
          <>
            <CookHeader />
            <QueryState query={query} skeleton={<RowsSkeleton />} />
          </>
        )}
      </View>
    </SchemeContext>
  );
}

function AwakeAndDark(): ReactElement {
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}
