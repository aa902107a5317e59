import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { colors, fonts } from '../../theme';
import { formatPercent } from '../../utils/text';

const PADDING = 8;
const AXIS_WIDTH = 36;

interface Props {
  /** Shares of a maximum, oldest first. A value may be negative. */
  ratios: readonly number[];
  label: string;
  /** A small chart without an axis, scaled to its own values. */
  isCompact?: boolean;
}

function calculateRange(ratios: readonly number[], isCompact: boolean) {
  const minRatio = Math.min(...ratios);
  return isCompact
    ? { min: minRatio - 0.1, max: Math.max(...ratios) }
    : { min: Math.min(minRatio, 0), max: 1 };
}

export function TrendChart({ ratios, label, isCompact = false }: Props) {
  const [width, setWidth] = useState(0);
  const height = isCompact ? 56 : 160;
  const left = isCompact ? 0 : AXIS_WIDTH + PADDING;
  const right = width - PADDING;
  const bottom = height - PADDING;
  const { min, max } = calculateRange(ratios, isCompact);
  const getY = (ratio: number) => bottom - ((ratio - min) / (max - min)) * (bottom - PADDING);
  const points = ratios.map((ratio, index) => ({
    x: left + (right - left) * (ratios.length > 1 ? index / (ratios.length - 1) : 0.5),
    y: getY(ratio),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${ratios.map(formatPercent).join(', ')}`}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          {!isCompact &&
            [0, 0.5, 1].map(ratio => (
              <G key={ratio}>
                <Line
                  x1={left}
                  x2={right}
                  y1={getY(ratio)}
                  y2={getY(ratio)}
                  stroke={colors.border}
                />
                <Text
                  x={AXIS_WIDTH}
                  y={getY(ratio) + 4}
                  textAnchor="end"
                  fontFamily={fonts.regular}
                  fontSize={12}
                  fill={colors.textSecondary}
                >
                  {formatPercent(ratio)}
                </Text>
              </G>
            ))}
          {points.length > 1 && (
            <G>
              <Polygon
                points={`${left},${bottom} ${line} ${right},${bottom}`}
                fill={colors.accentSoft}
                fillOpacity={0.55}
              />
              <Polyline
                points={line}
                fill="none"
                stroke={colors.link}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          )}
          {points.slice(isCompact ? -1 : 0).map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={colors.primary} />
          ))}
        </Svg>
      )}
    </View>
  );
}
