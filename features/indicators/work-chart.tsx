import { Group, Path } from '@shopify/react-native-skia';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  CartesianChart,
  type ChartBounds,
  type PointsArray,
  useBarGroupPaths,
} from 'victory-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { HintRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { OUTLINE_WIDTH, SPACING, TONES } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { formatBucketDate } from './figures';
import type { BucketUnit } from './periods';
import type { Bucket } from './work-queries';

const PLOT_HEIGHTS = { phone: 130, tablet: 200 };
/** The share of the plot's height that the tallest bar takes. Its count fits above it. */
const TALLEST_BAR_SHARE = 0.82;
const GROUP_GAP_SHARE = 0.2;
const MIN_BUCKET_WIDTHS: Record<BucketUnit, number> = { day: 36, week: 46, month: 46 };
const SERIES_FILLS = [TONES.blue.fill, TONES.green.fill];

interface BarsProps {
  series: PointsArray[];
  chartBounds: ChartBounds;
  outlineColor: string;
}

function Bars({ series, chartBounds, outlineColor }: BarsProps): ReactNode {
  const { paths } = useBarGroupPaths(series, chartBounds, GROUP_GAP_SHARE);
  return paths.map((path, index) => (
    <Group key={index}>
      <Path path={path} color={SERIES_FILLS[index]} />
      <Path path={path} color={outlineColor} style="stroke" strokeWidth={OUTLINE_WIDTH} />
    </Group>
  ));
}

interface BucketLabelsProps {
  bucket: Bucket;
  unit: BucketUnit;
  plotMaxCount: number;
  plotHeight: number;
}

/** Native text over the canvas, which screen readers can read. */
function BucketLabels({ bucket, unit, plotMaxCount, plotHeight }: BucketLabelsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const date = formatBucketDate(bucket.startDate, unit, formatter);
  const textProps = { color: 'secondaryText', align: 'center', maxFontSizeMultiplier: 1 } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('indicators.bucketSummary', { ...bucket, date })}
      style={styles.fill}
    >
      <View style={[styles.counts, { height: plotHeight }]}>
        {[bucket.openedCount, bucket.closedCount].map((count, index) => (
          <View key={index} style={[styles.count, { bottom: (count / plotMaxCount) * plotHeight }]}>
            <Text variant="caption" {...textProps}>
              {count}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" {...textProps} style={styles.date}>
        {date}
      </Text>
    </View>
  );
}

/** Opened against closed interventions. When the buckets do not fit, it shows the latest. */
export function WorkChart({ buckets, unit }: { buckets: Bucket[]; unit: BucketUnit }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const plotHeight = PLOT_HEIGHTS[useIsWideLayout() ? 'tablet' : 'phone'];
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  const counts = buckets.flatMap((bucket) => [bucket.openedCount, bucket.closedCount]);
  if (counts.every((count) => count === 0)) {
    return (
      <Card>
        <HintRow text={t('indicators.noWork')} />
      </Card>
    );
  }
  const plotMaxCount = Math.max(...counts) / TALLEST_BAR_SHARE;
  // As fractions, because the chart rounds any other domain up, away from the labels' scale.
  const barHeights = buckets.map(({ openedCount, closedCount }, index) => ({
    index,
    opened: openedCount / plotMaxCount,
    closed: closedCount / plotMaxCount,
  }));
  const digitScale = Math.max(1, String(Math.max(...counts)).length / 2);
  const minWidth = buckets.length * MIN_BUCKET_WIDTHS[unit] * digitScale;
  return (
    <Card>
      <Column gap="sm" padding="md">
        <Row wraps justify="space-between">
          <Text variant="label" role="heading">
            {t(`indicators.buckets.${unit}`)}
          </Text>
          <Row wraps style={styles.legend}>
            <Badge tone="blue" label={t('indicators.opened')} />
            <Badge tone="green" label={t('indicators.figures.closed')} />
          </Row>
        </Row>
        <ScrollView
          ref={scrollView}
          horizontal
          tabIndex={0}
          contentContainerStyle={{ flexGrow: 1, minWidth }}
          onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        >
          <View style={[styles.plot, { height: plotHeight }]} aria-hidden>
            <CartesianChart
              data={barHeights}
              xKey="index"
              yKeys={['opened', 'closed']}
              domain={{ x: [-0.5, buckets.length - 0.5], y: [0, 1] }}
              yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
            >
              {({ points, chartBounds }) => (
                <Bars
                  series={[points.opened, points.closed]}
                  chartBounds={chartBounds}
                  outlineColor={palette.outline}
                />
              )}
            </CartesianChart>
          </View>
          {buckets.map((bucket) => (
            <BucketLabels
              key={bucket.startDate}
              bucket={bucket}
              unit={unit}
              plotMaxCount={plotMaxCount}
              plotHeight={plotHeight}
            />
          ))}
        </ScrollView>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  legend: { maxWidth: '100%' },
  plot: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  counts: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  count: { width: `${(100 * (1 - GROUP_GAP_SHARE)) / 2}%`, paddingBottom: OUTLINE_WIDTH },
  date: { paddingTop: SPACING.xs, fontSize: 12 },
});
