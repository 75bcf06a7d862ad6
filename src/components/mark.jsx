import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '#src/theme/use-colors.js';

/** A ridge that becomes a pulse. It is white, for the header colour, unless given a tone. */
export function Mark({ size = 64, tone = 'onFill' }) {
  const colors = useColors();

  return (
    <Svg aria-hidden height={size} viewBox="0 0 64 64" width={size}>
      <Path
        d="M4 42h11l8-15 6 9 9-23 9 35 4-6h3"
        fill="none"
        stroke={colors[tone]}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={4.5}
      />
      <Circle cx={58} cy={42} fill={colors.accent} r={4.5} />
    </Svg>
  );
}
