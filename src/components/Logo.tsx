import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const HAND_PATH =
  'M18 27V13.5a2.25 2.25 0 0 1 4.5 0V23 11.25a2.25 2.25 0 0 1 4.5 0V23v-9.75a2.25 2.25 0 0 1 4.5 0V24v-6.75a2.25 2.25 0 0 1 4.5 0V29c0 6-4 10-10 10-4.5 0-7-2-9-5l-5.3-8.2a2.3 2.3 0 0 1 3.6-2.8Z';

/** The open hand, for use on the header colour. */
export function Logo({size = 64}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.onHeader} />
      <Path
        d={HAND_PATH}
        fill="none"
        stroke={colors.header}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
