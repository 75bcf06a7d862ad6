import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '#src/theme/use-colors.js';

/** A phone, and a wristband held by its upper half. */
export function ScanPicture() {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg height={200} viewBox="0 0 200 200" width={200}>
        <Circle cx={100} cy={100} fill={colors.primaryTint} r={100} />
        <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round" strokeWidth={4}>
          <Rect fill={colors.card} height={108} rx={12} width={58} x={30} y={48} />
          <Path d="M52 58h14M40 108h8l5-10 7 22 6-30 5 18h7" />
          <Path d="M99 71a16 16 0 0 1 0 22M108 62a29 29 0 0 1 0 40" />
          <Rect fill={colors.primary} height={88} rx={9} width={18} x={138} y={42} />
          <Rect fill={colors.card} height={36} rx={10} width={36} x={129} y={64} />
        </G>
        <Circle cx={147} cy={82} fill={colors.warning} r={6} />
        <Circle cx={147} cy={111} fill={colors.card} r={2} />
        <Circle cx={147} cy={121} fill={colors.card} r={2} />
      </Svg>
    </View>
  );
}
