import { entryExclusions, foodsPerhapsMeant, ingredientLabel } from '@cooking/core/search';
import { LIST_LIMITS } from '@cooking/core/search-lists';
import { router } from 'expo-router';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useChangeList } from '@/entities/search-lists';
import { AppText, Chip, ChipWrap, showToast } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { exclusionNames } from '@/widgets/food-findings';
import { FoodPicker } from '@/widgets/search-filters';

/** An entry counts as soon as it is added. If it is not understood, a question follows. */
export function AvoidedFoods({ entries }: { entries: string[] }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const changeList = useChangeList();
  const [questioned, setQuestioned] = useState<string[]>([]);
  const isOnScreen = useRef(true);
  useLayoutEffect(() => {
    isOnScreen.current = true;
    return () => void (isOnScreen.current = false);
  }, []);

  const isUnknown = (entry: string): boolean =>
    entryExclusions(entry, language).every(({ kind }) => kind === 'words');
  const remove = (entry: string): void => changeList('avoidedFoods', 'exclude', [entry]);

  function add(added: string[]): void {
    changeList('avoidedFoods', 'include', added);
    const [unknown] = added.filter(isUnknown);
    setQuestioned((before) => [...before, ...added]);
    // The picker adds what was left in its field when the screen is closed.
    if (unknown === undefined || isOnScreen.current) return;
    showToast(t('findings.notUnderstood', { entry: unknown }), {
      label: t('search.avoidList'),
      onPress: () => router.push(routes.avoidList),
    });
  }

  return (
    <View style={{ gap: space.sm }}>
      <FoodPicker
        label={t('search.foodsToAvoid')}
        chosen={entries}
        limit={LIST_LIMITS.avoidedFoods}
        onAdd={add}
        onRemove={remove}
      />
      {entries.map((entry) =>
        isUnknown(entry) ? (
          <UnknownEntry
            key={entry}
            entry={entry}
            asking={questioned.includes(entry)}
            onKeep={() => setQuestioned(questioned.filter((other) => other !== entry))}
            onRemove={() => remove(entry)}
            onMean={(food) => {
              remove(entry);
              add([food]);
            }}
          />
        ) : (
          <EntryMeaning key={entry} entry={entry} />
        ),
      )}
    </View>
  );
}

/** Says nothing where the entry's own chip already names all that it stands for. */
function EntryMeaning({ entry }: { entry: string }): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const label = ingredientLabel(entry, language);
  const exclusions = entryExclusions(entry, language);
  const foods = exclusionNames(t, language, exclusions);
  if (foods === label) return null;
  return (
    <AppText aria-live="polite" variant="small" color="secondary">
      {t('findings.understoodAs', { entry: label, foods })}
    </AppText>
  );
}

type UnknownEntryProps = {
  entry: string;
  asking: boolean;
  onKeep: () => void;
  onRemove: () => void;
  onMean: (food: string) => void;
};

function UnknownEntry({
  entry,
  asking,
  onKeep,
  onRemove,
  onMean,
}: UnknownEntryProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const colors = useColors();
  const offers = foodsPerhapsMeant(entry, language).map((food) => (
    <Chip
      key={food}
      icon="swap-horizontal"
      label={t('findings.iMean', { food: ingredientLabel(food, language) })}
      onPress={() => onMean(food)}
    />
  ));
  if (!asking) {
    return (
      <View>
        <AppText variant="small" color="caution">
          {t('findings.keptAsWords', { entry })}
        </AppText>
        <ChipWrap>{offers}</ChipWrap>
      </View>
    );
  }
  return (
    <View
      role="alert"
      style={{
        gap: space.xs,
        padding: space.md,
        borderRadius: corners.card,
        backgroundColor: colors.cautionTint,
      }}
    >
      <AppText variant="strong" color="caution">
        {t('findings.notUnderstood', { entry })}
      </AppText>
      <AppText variant="small">{t('findings.notUnderstoodHint')}</AppText>
      <ChipWrap>
        {offers}
        <Chip icon="checkmark" label={t('findings.keepAsWords')} onPress={onKeep} />
        <Chip icon="close" label={t('findings.removeEntry')} onPress={onRemove} />
      </ChipWrap>
    </View>
  );
}
