import {useWindowDimensions} from 'react-native';

/** Text in the grid grows up to this scale, and the grid grows with it. */
export const MAX_GRID_FONT_SCALE = 2;
const HOUR_HEIGHT = 62;
const GUTTER_WIDTH = 54;
const COMPACT_GUTTER_WIDTH = 44;
export const MAX_GUTTER_FONT_SCALE = 1.3;

export function useGridMetrics(isCompact: boolean) {
  const {fontScale} = useWindowDimensions();
  const clampScale = (maxScale: number) =>
    Math.min(Math.max(fontScale, 1), maxScale);
  return {
    minuteHeight: (HOUR_HEIGHT / 60) * clampScale(MAX_GRID_FONT_SCALE),
    gutterWidth:
      (isCompact ? COMPACT_GUTTER_WIDTH : GUTTER_WIDTH) *
      clampScale(MAX_GUTTER_FONT_SCALE),
  };
}
