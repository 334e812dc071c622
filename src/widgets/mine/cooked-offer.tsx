import { cookedDay } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Note } from './note';
import { Stars } from './stars';
import { useMine } from './use-mine';

/** For the end of cook mode: logs today, and then offers a rating and a note. */
export function CookedOffer({ view }: { view: RecipeView }): ReactElement {
  const t = useText();
  const mine = useMine(view);
  const [today] = useState(() => cookedDay(Date.now()));
  const logged = mine.entry.cookedAt.includes(today);
  const lists = { cookedAt: [today] };
  return (
    <View style={{ alignSelf: 'stretch', gap: space.sm }}>
      <Button
        role="checkbox"
        aria-checked={logged}
        look={logged ? 'tinted' : 'filled'}
        icon={logged ? 'checkmark-circle' : 'calendar-outline'}
        label={t(logged ? 'cookbook.logged' : 'cookbook.cookedToday')}
        onPress={() => mine.onEdit(logged ? { drop: lists } : { add: lists })}
      />
      {logged && <Stars {...mine} />}
      {logged && <Note {...mine} />}
    </View>
  );
}
