import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { SELLER_COLORS } from '../../domain/sellerColors';
import { brandColors } from '../../theme/colors';

const TAG_PATH =
  'M34 28h40a7 7 0 0 1 7 7v26a7 7 0 0 1-7 7H34a7 7 0 0 1-5-2L15 52a6 6 0 0 1 0-8l14-14a7 7 0 0 1 5-2z';

/** The drawing in assets/logo.svg. */
export function Logo({ size }: { size: number }) {
  const { green, white } = brandColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={green} />
        <G transform="rotate(-35 48 48)">
          <Path d={TAG_PATH} fill={white} />
          <Circle cx={27} cy={48} r={3.5} fill={green} />
          <Circle cx={46} cy={48} r={8} fill={SELLER_COLORS.blue} />
          <Circle cx={57} cy={48} r={8} fill={SELLER_COLORS.red} stroke={white} strokeWidth={2} />
          <Circle
            cx={68}
            cy={48}
            r={8}
            fill={SELLER_COLORS.yellow}
            stroke={white}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </View>
  );
}
