import type { ImportProblem } from '@cooking/core/exchange';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, GridList, Icon, Sheet, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';

const NAMED_AT_A_GLANCE = 5;

/** What came with the recipes and is not imported: a line that opens to each thing and why. */
export function LeftOut({ problems = [] }: { problems?: ImportProblem[] }): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  if (problems.length === 0) return null;
  const title = t('exchange.leftOut', { number: problems.length });
  const names = problems
    .slice(0, NAMED_AT_A_GLANCE)
    .map(({ name }) => `\u2068${name.split('/').at(-1)}\u2069`)
    .join(' · ');
  return (
    <View style={{ paddingHorizontal: space.xl, paddingTop: space.sm }}>
      <Tappable label={`${title}, ${names}`} onPress={() => setOpen(true)}>
        <View
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.sm,
            padding: space.md,
            borderRadius: corners.field,
            backgroundColor: colors.cautionTint,
          }}
        >
          <Icon name="information-circle-outline" size={18} color="caution" />
          <View style={{ flex: 1 }}>
            <AppText variant="label" color="caution">
              {title}
            </AppText>
            <AppText variant="small" color="caution" numberOfLines={1}>
              {names}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="caution" />
        </View>
      </Tappable>
      {isOpen && (
        <Sheet title={title} heightShare={0.6} onClose={() => setOpen(false)}>
          <GridList
            items={problems.map((problem, at) => ({ ...problem, id: String(at) }))}
            ListHeaderComponent={<View tabIndex={0} />}
            renderItem={({ item: { code, name } }) => (
              <AppText style={{ paddingHorizontal: space.xl, paddingVertical: space.sm }}>
                {describeCode(t, code, { name })}
              </AppText>
            )}
          />
        </Sheet>
      )}
    </View>
  );
}
