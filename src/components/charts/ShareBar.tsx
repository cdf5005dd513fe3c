import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { createChartSegments, getLargestSellers } from '../../domain/chartSegments';
import type { AmountsBySellerId, Seller } from '../../domain/types';
import { radius } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { layOutSegments } from './segmentLayout';

const BAR_HEIGHT = 8;
/** A separator would cover a narrower segment. */
const MIN_SEPARATED_PERCENT = 2;

interface ShareBarProps {
  sellers: Seller[];
  amountsBySellerId: AmountsBySellerId;
}

/** One bar divided among the sellers. Screen readers skip it; Reports lists the figures. */
export function ShareBar({ sellers, amountsBySellerId }: ShareBarProps) {
  const colors = useColors();
  const styles = useStyles();
  const chartedSellers = getLargestSellers(sellers, amountsBySellerId);
  const segments = layOutSegments(
    createChartSegments(chartedSellers, amountsBySellerId),
    100,
    colors.outline,
  );
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {segments.map(({ key, color, offset, length }) => (
          <Rect key={key} x={`${offset}%`} width={`${length}%`} height={BAR_HEIGHT} fill={color} />
        ))}
        {segments
          .filter(({ offset, length }) => offset > 0 && length >= MIN_SEPARATED_PERCENT)
          .map(({ key, offset }) => (
            <Line
              key={key}
              x1={`${offset}%`}
              x2={`${offset}%`}
              y2={BAR_HEIGHT}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
}));
