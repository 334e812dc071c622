import type { Post } from '@cooking/core/post';
import { checkLineCount, lineValues, splitRow, type ListName } from '@cooking/core/recipe-edit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, Button, ErrorText, showToast } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, describeError, useText } from '@/shared/i18n';
import { LineRow } from './line-row';
import { LineTools } from './line-tools';
import { StepSettings, StepSummary } from './step-settings';
import type { Form } from './types';

type LineListProps = { form: Form; list: ListName; post: Post | null };

export function LineList({ form, list, post }: LineListProps): ReactElement {
  const t = useText();
  const { control, getValues } = form;
  const { fields, insert, move, remove, update } = useFieldArray({ control, name: list });
  const errors = useFormState({ control, name: list }).errors[list];
  const listError = errors?.message ?? errors?.root?.message;
  const [openId, setOpenId] = useState<string | null>(null);
  const [addedId, setAddedId] = useState<string | null>(null);

  function addRows(index: number, lines: Parameters<typeof lineValues>[1][]): void {
    checkLineCount(list, fields.length + lines.length);
    const rows = lines.map((line) => lineValues(randomUUID(), line));
    insert(index, rows, { shouldFocus: false });
    setAddedId(rows.at(-1)?.lineId ?? null);
  }

  function type(index: number, typed: string, keep: (text: string) => void): void {
    const row = getValues(`${list}.${index}`);
    const lines = splitRow(list, row.text, typed);
    if (lines === null) return keep(typed);
    const [first, ...more] = lines;
    addRows(index + 1, more);
    keep(first?.text ?? '');
    if (first?.heading) update(index, { ...row, text: first.text, heading: true });
  }

  function removeRow(index: number): void {
    const row = { ...getValues(`${list}.${index}`) };
    remove(index);
    if (row.text === '') return;
    showToast(t('recipe.lineRemoved'), {
      label: t('common.undo'),
      onPress: () => insert(index, row, { shouldFocus: false }),
    });
  }

  function toggleHeading(index: number): void {
    const row = getValues(`${list}.${index}`);
    update(index, { ...row, heading: !row.heading });
  }

  function orExplain(change: () => void): void {
    try {
      change();
    } catch (error) {
      showToast(describeError(t, error));
    }
  }

  return (
    <View style={{ gap: space.sm }}>
      <View>
        <AppText role="heading" variant="heading">
          {t(`recipe.${list}`)}
        </AppText>
        <AppText variant="small" color="secondary">
          {t(`recipe.${list}Hint`)}
        </AppText>
      </View>
      {fields.map(({ id, lineId, heading }, index) => {
        const number = fields.slice(0, index + 1).filter((row) => row.heading === heading).length;
        const badTimer = errors?.[index]?.timer !== undefined;
        const open = openId === lineId || badTimer;
        const isStep = list === 'steps' && (!heading || badTimer);
        return (
          <LineRow
            key={id}
            control={control}
            list={list}
            index={index}
            heading={heading}
            number={number}
            autoFocus={addedId === lineId}
            open={open}
            onFocus={() => setAddedId(null)}
            onToggle={() => setOpenId(open ? null : lineId)}
            onType={(typed, keep) => orExplain(() => type(index, typed, keep))}
          >
            {open && (
              <LineTools
                heading={heading}
                onUp={index > 0 ? () => move(index, index - 1) : undefined}
                onDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
                onHeading={() => toggleHeading(index)}
                onRemove={() => removeRow(index)}
              >
                {isStep && (
                  <StepSettings
                    control={control}
                    index={index}
                    post={post}
                    onFocus={() => setOpenId(lineId)}
                  />
                )}
              </LineTools>
            )}
            {isStep && !open && <StepSummary control={control} index={index} />}
          </LineRow>
        );
      })}
      {listError && <ErrorText>{describeCode(t, listError)}</ErrorText>}
      <Button
        compact
        look="plain"
        icon="add"
        label={t(`recipe.${list}Add`)}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        onPress={() => orExplain(() => addRows(fields.length, [{}]))}
      />
    </View>
  );
}
