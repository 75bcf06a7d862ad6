import { useState } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { useWords } from '#src/i18n/use-words.js';
import { fonts, typography } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

import { AXIS_Y, CHART_HEIGHT, layOutTrend } from './trend-layout.js';

const SHAPES = { high: 'm0 -7l7 12h-14z', low: 'm0 7l7 -12h-14z' };
const CROSS = 'm-5 -5l10 10m0 -10l-10 10';
const BASELINE_SHIFT = 4.5;

const Label = ({ box: { text, x, y }, ...props }) => (
  <SvgText fontSize={typography.small.fontSize} textAnchor="middle" x={x} y={y + BASELINE_SHIFT} {...props}>
    {text}
  </SvgText>
);

/** Shape tells what colour tells: a triangle points the way a value is out, and a cross stands for a mark. */
function Point({ color, point: { level, mark, x, y } }) {
  if (mark) return <Path d={`M${x} ${y}${CROSS}`} stroke={color} strokeLinecap="round" strokeWidth={3} />;

  return level ? <Path d={`M${x} ${y}${SHAPES[level]}`} fill={color} /> : <Circle cx={x} cy={y} fill={color} r={5} />;
}

export function TrendChart({ label, series }) {
  const words = useWords();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const { bands, labels, lines, ticks, times } = layOutTrend(series, width, words);

  return (
    <View
      accessible
      aria-label={label}
      role="img"
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 ? (
        <Svg height={CHART_HEIGHT} width={width}>
          {bands.map(({ height, level, y }) => (
            <Rect key={level} fill={colors.warningTint} height={height} opacity={0.7} width={width} x={0} y={y} />
          ))}
          <Line stroke={colors.border} x1={0} x2={width} y1={AXIS_Y} y2={AXIS_Y} />
          {ticks.map(({ id, x }) => (
            <Line key={id} stroke={colors.border} x1={x} x2={x} y1={AXIS_Y} y2={AXIS_Y + 4} />
          ))}
          {times.map((box) => (
            <Label key={box.id} box={box} fill={colors.secondary} fontFamily={fonts.regular} />
          ))}
          {lines.map(({ path, points, sign }) => (
            <G key={sign}>
              <Path d={path} fill="none" stroke={colors.primary} strokeLinejoin="round" strokeWidth={2.5} />
              {points.map((point) => (
                <Point key={point.id} color={point.level ? colors.warning : colors.primary} point={point} />
              ))}
            </G>
          ))}
          {labels.map((box) => (
            <Label key={box.id} box={box} fill={box.level ? colors.warning : colors.text} fontFamily={fonts.bold} />
          ))}
        </Svg>
      ) : null}
    </View>
  );
}
