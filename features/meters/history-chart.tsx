import { DashPathEffect, Line as SkiaLine, vec } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';

import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { OUTLINE_WIDTH, SPACING, TEXT_STYLES } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';

import type { ChartPoint } from './queries';
import { useFormatValue } from './use-format-value';

const DAY_MS = 86_400_000;
const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;
const DIGIT_WIDTH = 8;
const POINT_RADIUS = 4;
const GRID_LINE_COUNT = 4;
const TIME_LABEL_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** Maps a value to its distance from the top of the plot. */
interface ValueScale {
  (value: number): number;
  ticks(count: number): number[];
}

function getTimePattern(durationMs: number): string {
  if (durationMs < 3 * DAY_MS) return 'EEE HH:mm';
  return durationMs < 365 * DAY_MS ? 'd MMM' : 'MMM yyyy';
}

function TimeLabels({ start, end }: { start: number; end: number }): ReactNode {
  const { formatPattern } = useFormatter();

  const pattern = getTimePattern(end - start);
  return (
    <Row justify="space-between">
      {TIME_LABEL_FRACTIONS.map((fraction) => (
        <Text key={fraction} variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {formatPattern(new Date(start + fraction * (end - start)), pattern)}
        </Text>
      ))}
    </Row>
  );
}

/** Native text, unlike Skia's, falls back to another font for a character that ours lacks. */
function PlotLabel({ text, top, left }: { text: string; top: number; left: number }): ReactNode {
  // The fill keeps a grid line from striking through the text.
  const backgroundColor = usePalette().surface;
  return (
    <Text
      variant="caption"
      color="secondaryText"
      allowFontScaling={false}
      style={[styles.plotLabel, { top, left, backgroundColor }]}
    >
      {text}
    </Text>
  );
}

interface HistoryChartProps {
  /** At least two, oldest first. */
  points: ChartPoint[];
  unit: string;
  serviceValue: number | undefined;
  /** A `large` chart has a value axis. */
  size: 'small' | 'large';
}

export function HistoryChart({ points, unit, serviceValue, size }: HistoryChartProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate, formatNumber } = useFormatter();
  const formatValue = useFormatValue(unit);
  const [scale, setScale] = useState<ValueScale | null>(null);

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const values = [...points.map(({ value }) => value), serviceValue ?? last.value];
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const gridValues = size === 'large' ? (scale?.ticks(GRID_LINE_COUNT) ?? []) : [];
  const axisWidth =
    size === 'large' ? formatNumber(Math.ceil(highest), 0).length * DIGIT_WIDTH + SPACING.md : 0;
  const description = t('meters.chartDescription', {
    firstValue: formatValue(first.value),
    firstDate: formatDate(new Date(first.time)),
    lastValue: formatValue(last.value),
    lastDate: formatDate(new Date(last.time)),
  });
  return (
    <View>
      <Column gap="xs" style={{ marginLeft: axisWidth }}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={[styles.plot, styles[size], { borderColor: palette.outline }]}
        >
          <CartesianChart
            data={points}
            xKey="time"
            yKeys={['value']}
            domain={{ y: [lowest, highest > lowest ? highest : lowest + 1] }}
            padding={{ top: LABEL_HEIGHT + SPACING.xs, bottom: SPACING.sm, right: POINT_RADIUS }}
            xAxis={{ lineWidth: 0 }}
            yAxis={[{ lineWidth: 0 }]}
            onScaleChange={(_timeScale, valueScale) => setScale(() => valueScale)}
            renderOutside={({ points: { value: linePoints }, yScale, canvasSize }) => {
              const getEnds = (value: number) => ({
                p1: vec(0, yScale(value)),
                p2: vec(canvasSize.width, yScale(value)),
              });
              return (
                <>
                  {gridValues.map((value) => (
                    <SkiaLine key={value} {...getEnds(value)} color={palette.divider} />
                  ))}
                  {serviceValue !== undefined && (
                    <SkiaLine {...getEnds(serviceValue)} color={palette.error} strokeWidth={2}>
                      <DashPathEffect intervals={[6, 5]} />
                    </SkiaLine>
                  )}
                  <Line
                    points={linePoints}
                    color={palette.link}
                    strokeWidth={3}
                    strokeJoin="round"
                  />
                  <Scatter
                    points={linePoints.slice(-1)}
                    color={palette.link}
                    radius={POINT_RADIUS}
                  />
                </>
              );
            }}
          >
            {() => null}
          </CartesianChart>
        </View>
        <TimeLabels start={first.time} end={last.time} />
      </Column>
      {scale &&
        gridValues.map((value) => (
          <PlotLabel
            key={value}
            text={formatNumber(value)}
            top={scale(value) - LABEL_HEIGHT / 2}
            left={0}
          />
        ))}
      {scale && serviceValue !== undefined && (
        <PlotLabel
          text={t('meters.serviceAt', { value: formatValue(serviceValue) })}
          top={scale(serviceValue) - LABEL_HEIGHT - OUTLINE_WIDTH}
          left={axisWidth}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart's gesture overlay must not take taps from a card around it.
  plot: { borderBottomWidth: OUTLINE_WIDTH, pointerEvents: 'none' },
  small: { height: 96 },
  large: { height: 190 },
  plotLabel: { position: 'absolute' },
});
