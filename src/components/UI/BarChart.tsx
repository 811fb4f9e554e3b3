import { Fragment, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Line, Svg, Text as SvgText } from 'react-native-svg';

import { DISABLED_OPACITY, FONT_FAMILIES, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatCompactNumber, listAxisTicks } from './chartScale';
import { StackedBar, type BarPart } from './StackedBar';
import { Typography } from './Typography';

const CHART_HEIGHT = 168;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 146;
const AXIS_FONT_SIZE = 11;
const AXIS_CHARACTER_WIDTH = 6.6;
const MAX_BAR_WIDTH = 32;

export interface ChartBar {
  /** Short text for the horizontal axis, such as "4 Jan". */
  axisLabel: string;
  /** The bar's full name, unique in the chart, such as "Week of 4 Jan". */
  label: string;
  /** Zero or more, in the unit of the vertical axis, such as hours. */
  value: number;
  valueText: string;
  /** Divides the bar into colours, from the bottom. Their values add up to `value`. */
  parts?: readonly BarPart[];
}

interface BarChartProps {
  /** Names the chart and its unit, such as "Hours per week". */
  title: string;
  bars: readonly ChartBar[];
  formatTick?: (value: number) => string;
  color?: string;
}

/** Tapping a bar shows its value. Screen readers get one labelled control for each bar. */
export function BarChart({ title, bars, formatTick = formatCompactNumber, color }: BarChartProps) {
  const { palette } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const selectedBar = bars.find((bar) => bar.label === selectedLabel);

  const ticks = listAxisTicks(Math.max(0, ...bars.map((bar) => bar.value)));
  const pixelsPerUnit = (PLOT_BOTTOM - PLOT_TOP) / Math.max(...ticks);
  const plotLeft = estimateMaxWidth(ticks.map((tick) => formatTick(tick))) + SPACING.sm;
  const columnWidth = (width - plotLeft) / bars.length;
  const barWidth = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH);
  const labelWidth = estimateMaxWidth(bars.map((bar) => bar.axisLabel));
  const labelInterval = Math.ceil((labelWidth + SPACING.sm) / columnWidth);
  const axisTextProps = {
    fill: palette.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: AXIS_FONT_SIZE,
  };

  function renderTick(tick: number) {
    const y = PLOT_BOTTOM - tick * pixelsPerUnit;
    const stroke = tick === 0 ? palette.border : palette.borderSoft;
    return (
      <Fragment key={tick}>
        <Line x1={plotLeft} x2={width} y1={y} y2={y} stroke={stroke} />
        <SvgText {...axisTextProps} x={plotLeft - 6} y={y + 4} textAnchor="end">
          {formatTick(tick)}
        </SvgText>
      </Fragment>
    );
  }

  function renderBar(bar: ChartBar, index: number) {
    const centerX = plotLeft + (index + 0.5) * columnWidth;
    const hasAxisLabel = index % labelInterval === 0 && centerX + labelWidth / 2 <= width;
    return (
      <Fragment key={bar.label}>
        <StackedBar
          parts={bar.parts ?? [{ value: bar.value, color: color ?? palette.primary }]}
          x={centerX - barWidth / 2}
          bottom={PLOT_BOTTOM}
          width={barWidth}
          pixelsPerUnit={pixelsPerUnit}
          opacity={selectedBar && selectedBar !== bar ? DISABLED_OPACITY : 1}
        />
        {hasAxisLabel && (
          <SvgText {...axisTextProps} x={centerX} y={CHART_HEIGHT - 5} textAnchor="middle">
            {bar.axisLabel}
          </SvgText>
        )}
      </Fragment>
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.chart}>
      <Typography
        variant="caption"
        weight={selectedBar ? 'semibold' : 'regular'}
        color={selectedBar ? 'text' : 'textSecondary'}
        isTabular
      >
        {selectedBar ? `${selectedBar.label} · ${selectedBar.valueText}` : title}
      </Typography>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > plotLeft && (
          <Svg aria-hidden width={width} height={CHART_HEIGHT}>
            {ticks.map(renderTick)}
            {bars.map(renderBar)}
          </Svg>
        )}
        <View style={[styles.columns, { left: plotLeft }]}>
          {bars.map((bar) => (
            <Pressable
              key={bar.label}
              role="button"
              aria-label={`${bar.label}, ${bar.valueText}`}
              onPress={() => setSelectedLabel(bar === selectedBar ? null : bar.label)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function estimateMaxWidth(labels: readonly string[]): number {
  return Math.max(0, ...labels.map((label) => label.length)) * AXIS_CHARACTER_WIDTH;
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  plot: { height: CHART_HEIGHT },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  column: { flex: 1 },
});
