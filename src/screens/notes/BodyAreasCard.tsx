import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BodyArea} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {
  formatRegion,
  groupAreas,
  SIDED_REGIONS,
  SIDES,
  toggleAreas,
  UNSIDED_REGIONS,
} from './bodyAreas';
import {BodyFigure} from './BodyFigure';
import {useNoteField, type NoteEditor} from './NoteEditor';

export function BodyAreasCard({editor}: {editor: NoteEditor}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const selectedAreas = useNoteField(editor, 'bodyAreas');
  const [showsAllAreas, setShowsAllAreas] = useState(false);
  const toggleSelection = (areas: BodyArea[]) =>
    editor.edit({bodyAreas: toggleAreas(selectedAreas, areas)});

  return (
    <Card
      title={t('notes.fields.bodyAreas')}
      accessory={
        <Button
          variant="text"
          label={t('notes.body.allAreas')}
          onPress={() => setShowsAllAreas(true)}
          style={styles.accessory}
        />
      }>
      <BodyFigure areas={selectedAreas} onPressAreas={toggleSelection} />
      {selectedAreas.length === 0 ? (
        <Text variant="label" color="textSecondary" align="center">
          {t('notes.body.hint')}
        </Text>
      ) : (
        <Row wrap gap="none" style={styles.chips}>
          {groupAreas(selectedAreas).map(({label, areas}) => (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={t('notes.body.remove', {area: label})}
              trailingIcon="close"
              onPress={() => toggleSelection(areas)}
            />
          ))}
        </Row>
      )}
      <BottomSheet
        title={t('notes.body.allAreas')}
        isVisible={showsAllAreas}
        onClose={() => setShowsAllAreas(false)}>
        <AreaChips
          selectedAreas={selectedAreas}
          onToggle={area => toggleSelection([area])}
        />
        <Button
          label={t('common.done')}
          onPress={() => setShowsAllAreas(false)}
        />
      </BottomSheet>
    </Card>
  );
}

function AreaChips({
  selectedAreas,
  onToggle,
}: {
  selectedAreas: BodyArea[];
  onToggle(area: BodyArea): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const getSelectionProps = (area: BodyArea) => ({
    isSelected: selectedAreas.includes(area),
    onPress: () => onToggle(area),
  });
  return (
    <Stack gap="sm">
      <Row wrap gap="none" style={styles.chips}>
        {UNSIDED_REGIONS.map(region => (
          <Chip
            key={region}
            label={formatRegion(region)}
            {...getSelectionProps(region)}
          />
        ))}
      </Row>
      <Text variant="label" color="textSecondary">
        {t('notes.body.ownSides')}
      </Text>
      <Stack gap="none">
        {SIDED_REGIONS.map(region => (
          <Row key={region} style={styles.region}>
            <Stack fill>
              <Text aria-hidden>{formatRegion(region)}</Text>
            </Stack>
            {SIDES.map(side => (
              <Chip
                key={side}
                label={t(`notes.body.sides.${side}`)}
                accessibilityLabel={formatRegion(region, side)}
                {...getSelectionProps(`${side}_${region}`)}
              />
            ))}
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    accessory: {marginVertical: -spacing.md},
    chips: {columnGap: spacing.sm},
    region: {
      paddingVertical: 2,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
