import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { AppText, DirectionView } from '@/shared/components';
import { space, useColors } from '@/shared/design';
import { formatDate, useLanguage, useText } from '@/shared/i18n';

const HEIGHT = 140;
const STROKE = 2;

type DayChartProps = {
  name: string;
  firstDay: number;
  values: number[];
  format: (value: number) => string;
};

/** A line from zero to the highest day. Like every timeline, it is never mirrored. */
export function DayChart({ name, firstDay, values, format }: DayChartProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const highest = Math.max(...values);
  const yAt = (share: number): number => STROKE + (1 - share) * (HEIGHT - 2 * STROKE);
  const line = values
    .map((value, at) => `${(at * width) / (values.length - 1)},${yAt(value / (highest || 1))}`)
    .join(' ');
  // Noon of that date by this device's clock, so that no time zone shifts it.
  const dateOf = (day: number): string =>
    formatDate(language, new Date(1970, 0, 1 + day, 12).getTime());
  const from = dateOf(firstDay);
  const to = dateOf(firstDay + values.length - 1);
  const range = { lowest: format(Math.min(...values)), highest: format(highest) };

  return (
    <DirectionView
      accessible
      direction="ltr"
      role="img"
      aria-label={t('analytics.chartSummary', { name, from, to, ...range })}
      style={{ gap: space.xs }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AxisLabel text={range.highest} />
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={`0,${yAt(0)} ${line} ${width},${yAt(0)}`} fill={colors.tint} />
        {[0, 0.5, 1].map(yAt).map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Polyline
          points={line}
          fill="none"
          stroke={colors.accent}
          strokeWidth={STROKE}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
        <AxisLabel text={from} />
        <AxisLabel text={to} />
      </View>
    </DirectionView>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondary">
      {text}
    </AppText>
  );
}
