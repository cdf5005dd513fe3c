import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createChartSegments, type ChartSegment } from '../../domain/chartSegments';
import type { DayRevenue } from '../../domain/reports';
import type { Seller } from '../../domain/types';
import { useFormatters, useMoney } from '../../i18n/hooks';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AmountText } from '../money/AmountText';
import { SecondaryText } from '../ui/Text';
import { joinLabel } from '../ui/joinLabel';
import { layOutSegments } from './segmentLayout';

const MAX_BAR_HEIGHT = 140;
const MIN_BAR_HEIGHT = 3;
const SEGMENT_GAP = 1.5;
/** Up to this many days fit side by side with wide bars; more scroll horizontally. */
const MAX_WIDE_COLUMNS = 3;

interface DailyRevenueChartProps {
  days: DayRevenue[];
  /** The sellers with a segment of their own. */
  chartedSellers: Seller[];
}

/** Stacked columns that start at the latest day. Each column is labeled for screen readers. */
export function DailyRevenueChart({ days, chartedSellers }: DailyRevenueChartProps) {
  const { t } = useTranslation();
  const { formatDay, formatMonthDay } = useFormatters();
  const money = useMoney();
  const maxRevenueMinor = Math.max(1, ...days.map(day => day.revenueMinor));
  const isWide = days.length <= MAX_WIDE_COLUMNS;

  const renderDay = ({ item: day }: { item: DayRevenue }) => {
    const amount = money.format(day.revenueMinor);
    const saleCount = t('counts.sales', { count: day.saleCount });
    return (
      <View
        accessible
        role="img"
        aria-label={joinLabel(formatDay(day.date), amount, saleCount)}
        style={[styles.column, isWide && styles.wideColumn]}
      >
        <AmountText text={amount} variant={isWide ? 'heading' : 'secondaryStrong'} />
        <StackedBar
          segments={createChartSegments(chartedSellers, day.earningsBySellerId)}
          width={isWide ? 64 : 40}
          height={Math.max((day.revenueMinor / maxRevenueMinor) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT)}
        />
        <SecondaryText numberOfLines={1}>
          {(isWide ? formatDay : formatMonthDay)(day.date)}
        </SecondaryText>
      </View>
    );
  };

  return (
    <FlatList
      horizontal
      inverted
      tabIndex={0}
      data={[...days].reverse()}
      keyExtractor={day => day.date}
      renderItem={renderDay}
      contentContainerStyle={styles.content}
    />
  );
}

interface StackedBarProps {
  segments: ChartSegment[];
  width: number;
  height: number;
}

function StackedBar({ segments, width, height }: StackedBarProps) {
  const colors = useColors();
  return (
    <View style={[styles.bar, segments.length === 0 && { backgroundColor: colors.outline }]}>
      <Svg width={width} height={height}>
        {layOutSegments(segments, height, colors.outline).map(({ key, color, offset, length }) => (
          <Rect
            key={key}
            y={height - offset - length}
            width={width}
            height={offset > 0 && length > 2 * SEGMENT_GAP ? length - SEGMENT_GAP : length}
            fill={color}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  column: {
    height: MAX_BAR_HEIGHT + 64,
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
  wideColumn: { minWidth: 96 },
  bar: { overflow: 'hidden', borderTopLeftRadius: spacing.sm, borderTopRightRadius: spacing.sm },
});
