import { Rect } from 'react-native-svg';

const MIN_PART_HEIGHT = 2;
const PART_GAP = 1;
const MAX_CORNER_RADIUS = 3;

export interface BarPart {
  value: number;
  color: string;
}

interface StackedBarProps {
  parts: readonly BarPart[];
  x: number;
  /** The y coordinate of the axis that the bar stands on. */
  bottom: number;
  width: number;
  pixelsPerUnit: number;
  opacity: number;
}

/** One bar of a `BarChart`, to be drawn inside its `Svg`. */
export function StackedBar({ parts, bottom, pixelsPerUnit, ...rectProps }: StackedBarProps) {
  return parts.map(({ value, color }, index) => {
    if (value <= 0) return null;
    const cumulativeValue = parts.slice(0, index + 1).reduce((sum, part) => sum + part.value, 0);
    const height = Math.max(value * pixelsPerUnit - (index > 0 ? PART_GAP : 0), MIN_PART_HEIGHT);
    return (
      <Rect
        key={index}
        {...rectProps}
        y={bottom - Math.max(cumulativeValue * pixelsPerUnit, height)}
        height={height}
        rx={Math.min(rectProps.width / 4, MAX_CORNER_RADIUS)}
        fill={color}
      />
    );
  });
}
