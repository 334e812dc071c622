import { MERGED_PARTS } from '@cooking/core/cookbook';
import type { ReportLine } from '@cooking/core/exchange';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportRun } from '@/entities/exchange';
import { AppText, Chip, ChipWrap, GridList } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, describeError, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { useOnline } from '@/shared/query';
import { Progress } from '@/widgets/exchange-progress';
import { RecipeLine } from './recipe-line';

function isMerged(line: ReportLine): boolean {
  return line.status === 'already-there' && !!line.merged?.length;
}

const TALLIES = {
  added: (line: ReportLine) => line.status === 'added',
  merged: isMerged,
  'already-there': (line: ReportLine) => line.status === 'already-there' && !isMerged(line),
  failed: (line: ReportLine) => line.status === 'failed',
  photos: (line: ReportLine) => 'remark' in line,
};
type Tally = keyof typeof TALLIES;

function Line({ line }: { line: ReportLine }): ReactElement {
  const t = useText();
  const { name } = line;
  if (line.status === 'failed')
    return <RecipeLine status="failed" name={name} detail={describeCode(t, line.code, { name })} />;
  const { status, remark, removed } = line;
  const listed = (what: 'merged' | 'kept'): string => {
    const parts = MERGED_PARTS.filter((part) => line[what]?.includes(part))
      .map((part) => t(`exchange.part-${part}`))
      .join(t('exchange.partsSeparator'));
    return parts && t(`exchange.${what}`, { parts });
  };
  // These remarks say themselves that it was added.
  const saysOutcome =
    isMerged(line) || remark === 'photo-missing' || remark === 'some-photos-missing';
  const details = [
    removed ? t('exchange.as-removed') : !saysOutcome && t(`exchange.${status}`),
    listed('merged'),
    listed('kept'),
    remark && t(`exchange.${remark}`),
  ];
  return (
    <RecipeLine
      status={isMerged(line) ? 'merged' : status}
      name={name}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => router.push(routes.recipe(line.id))}
    />
  );
}

export function Report({ run: { phase, report, total, error } }: { run: ImportRun }): ReactElement {
  const t = useText();
  const online = useOnline();
  const [only, setOnly] = useState<Tally | null>(null);
  const tallies = (Object.keys(TALLIES) as Tally[])
    .map((tally) => ({ tally, number: report.filter(TALLIES[tally]).length }))
    .filter(({ number }) => number > 0);
  const rows = useMemo(
    () =>
      report.flatMap((line, index) =>
        only && !TALLIES[only](line) ? [] : { id: String(index), line },
      ),
    [report, only],
  );
  const hints = {
    running: t('exchange.runningHint'),
    paused: online ? describeError(t, error) : t('exchange.offlineHint'),
    cancelled: t('exchange.cancelledHint'),
    finished: null,
  };

  return (
    <GridList
      items={rows}
      ListHeaderComponent={
        <View style={{ gap: space.sm, padding: space.xl, paddingBottom: space.sm }}>
          <Progress label={t(`exchange.${phase}`)} done={report.length} total={total} />
          {hints[phase] && (
            <AppText variant="small" color="secondary">
              {hints[phase]}
            </AppText>
          )}
          <ChipWrap>
            {tallies.map(({ tally, number }) => (
              <Chip
                key={tally}
                role="checkbox"
                label={t(`exchange.tally-${tally}`, { number })}
                selected={tally === only}
                onPress={() => setOnly(tally === only ? null : tally)}
              />
            ))}
          </ChipWrap>
        </View>
      }
      renderItem={({ item }) => <Line line={item.line} />}
    />
  );
}
