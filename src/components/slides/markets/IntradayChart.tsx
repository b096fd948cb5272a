import type { Quote } from '@rafters/domain/markets/quote';
import {
  type ChartPoint,
  getQuoteChart,
  type QuoteChart,
} from '@rafters/domain/markets/quoteChart';
import type { Size } from '@rafters/domain/slides/layout';
import { formatTime } from '@rafters/domain/time/formatTime';
import { type ReactElement, useId, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { SLIDE_COLORS } from '@/constants/colors';

import { Box } from '../shared/Box';
import { useSlideClock } from '../shared/slideEnvironment';
import { SlideSvg } from '../shared/SlideSvg';
import { SlideText } from '../shared/SlideText';
import { YearRange } from './YearRange';

/** Also the margin around the plot, which keeps the dot inside the SVG. */
const DOT_RADIUS = 7;
/** The part of the height under the lowest price, in which the fill fades out. */
const FADE_RATIO = 0.15;
const AXIS_HEIGHT = 44;
const TICK_LABEL_WIDTH = 120;

function getLinePath(points: ChartPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function Plot({ chart, width, height }: Size & { chart: QuoteChart }): ReactElement {
  const gradientId = useId();
  const { mainLine, extendedLines, baselineY, isRising } = chart;
  const color = isRising ? SLIDE_COLORS.positive : SLIDE_COLORS.negative;
  const [firstPoint, lastPoint] = [mainLine[0], mainLine.at(-1)];
  const strokeWidth = width > 900 ? 5 : 4;
  return (
    <SlideSvg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.4} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform={`translate(${DOT_RADIUS} ${DOT_RADIUS})`} fill="none" strokeLinejoin="round">
        <Line
          x1={-DOT_RADIUS}
          x2={width}
          y1={baselineY}
          y2={baselineY}
          stroke={SLIDE_COLORS.textMuted}
          strokeWidth={2}
          strokeDasharray="5 8"
        />
        {extendedLines.map((line, index) => (
          <Path
            key={index}
            d={getLinePath(line)}
            stroke={SLIDE_COLORS.textSecondary}
            strokeWidth={3}
          />
        ))}
        {firstPoint && lastPoint && (
          <G>
            <Path
              d={`${getLinePath(mainLine)}V${height - DOT_RADIUS}H${firstPoint.x}Z`}
              fill={`url(#${gradientId})`}
            />
            <Path d={getLinePath(mainLine)} stroke={color} strokeWidth={strokeWidth} />
            <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
          </G>
        )}
      </G>
    </SlideSvg>
  );
}

function TimeAxis({ chart, width }: { chart: QuoteChart; width: number }): ReactElement {
  const clock = useSlideClock();
  return (
    <Box style={styles.axis}>
      {chart.ticks.map(({ x, epochMs }) => {
        const centeredLeft = x + DOT_RADIUS - TICK_LABEL_WIDTH / 2;
        const left = Math.min(Math.max(centeredLeft, 0), width - TICK_LABEL_WIDTH);
        return (
          <SlideText
            key={epochMs}
            size={26}
            font="light"
            color="textSecondary"
            align="center"
            style={[styles.tickLabel, { left }]}
          >
            {formatTime(epochMs, clock)}
          </SlideText>
        );
      })}
    </Box>
  );
}

interface IntradayChartProps extends Size {
  quote: Quote;
  hasAxis?: boolean;
}

/** Draws the day's prices against the previous close, or the year's range where there are none. */
export function IntradayChart({
  quote,
  width,
  height,
  hasAxis = false,
}: IntradayChartProps): ReactElement {
  const plotHeight = height - (hasAxis ? AXIS_HEIGHT : 0);
  const chart = useMemo(
    () =>
      getQuoteChart(quote, {
        width: width - 2 * DOT_RADIUS,
        height: plotHeight * (1 - FADE_RATIO) - DOT_RADIUS,
      }),
    [quote, width, plotHeight],
  );
  if (!chart) return <YearRange quote={quote} width={width} height={height} />;
  return (
    <Box>
      <Plot chart={chart} width={width} height={plotHeight} />
      {hasAxis && <TimeAxis chart={chart} width={width} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT },
  tickLabel: { position: 'absolute', top: 4, width: TICK_LABEL_WIDTH },
});
