import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Body from 'react-native-body-highlighter';
import type {BodyArea} from '../../api/generated';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useTheme} from '../../context/ThemeContext';
import {buildFigureParts, listPartAreas} from './figureParts';

const VIEWS = ['front', 'back'] as const;
const UNSCALED_FIGURE_WIDTH = 200;
const MAX_TAPPABLE_SCALE = 0.9;
const READ_ONLY_SCALE = 0.55;

interface BodyFigureProps {
  areas: BodyArea[];
  onPressAreas?(areas: BodyArea[]): void;
}

/** Hidden from screen readers, which use the chips beside it. */
export function BodyFigure({areas, onPressAreas}: BodyFigureProps) {
  const {t} = useTranslation();
  const {colors, spacing} = useTheme();
  const cardWidth = useWindowDimensions().width - 4 * spacing.lg;
  const scale = onPressAreas
    ? Math.min(
        cardWidth / VIEWS.length / UNSCALED_FIGURE_WIDTH,
        MAX_TAPPABLE_SCALE,
      )
    : READ_ONLY_SCALE;
  const fills = {
    selected: colors.primary,
    unselected: areas.includes('full_body') ? colors.accent : colors.figure,
  };

  return (
    <Row aria-hidden gap="none" style={styles.figures}>
      {VIEWS.map(view => (
        <Stack key={view} gap="none" testID={`figure-${view}`}>
          <Body
            side={view}
            scale={scale}
            border="none"
            defaultFill={fills.unselected}
            data={buildFigureParts(view, areas, fills)}
            onBodyPartPress={({slug}, viewerSide) =>
              slug && onPressAreas?.(listPartAreas(view, slug, viewerSide))
            }
          />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}>
            {t(`notes.body.${view}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({figures: {justifyContent: 'space-evenly'}});
