import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportColumn, ImportField} from '../../api/generated';
import {BottomSheet} from '../../components/BottomSheet';
import {ListCard} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {Icon} from '../../components/Icon';
import {RadioRow} from '../../components/ListRow';
import {Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';

const FIELDS: ImportField[] = [
  'ignore',
  'name',
  'firstName',
  'middleName',
  'lastName',
  'email',
  'phone',
  'dob',
  'address',
  'accessNotes',
  'emergencyContact',
  'gp',
  'preferences',
  'notes',
];

interface ColumnListProps {
  columns: ImportColumn[];
  /** The field that each column is imported as. */
  fields: ImportField[];
  onAssign(columnIndex: number, field: ImportField): void;
}

export function ColumnList({columns, fields, onAssign}: ColumnListProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [sheet, setSheet] = useState({columnIndex: 0, isVisible: false});
  const closeSheet = () => setSheet({...sheet, isVisible: false});
  const filledColumns = columns
    .map((column, columnIndex) => ({
      ...column,
      columnIndex,
      field: fields[columnIndex],
    }))
    .filter(({sampleValues}) => sampleValues.length > 0);
  const emptyColumnCount = columns.length - filledColumns.length;

  function assignField(field: ImportField) {
    closeSheet();
    if (field !== fields[sheet.columnIndex]) {
      onAssign(sheet.columnIndex, field);
    }
  }

  return (
    <View>
      <Stack>
        <ListCard>
          {filledColumns.map(({columnIndex, header, field, sampleValues}) => (
            <Touchable
              key={columnIndex}
              aria-label={`${header}: ${t(`clientImport.fields.${field}`)}`}
              onPress={() => setSheet({columnIndex, isVisible: true})}
              style={styles.row}>
              <Stack fill gap="none">
                <Text weight="semibold" numberOfLines={2}>
                  {header}
                </Text>
                <Text variant="label" color="textSecondary" numberOfLines={1}>
                  {sampleValues.join(', ')}
                </Text>
              </Stack>
              <View style={styles.field}>
                <StatusChip
                  tone={field === 'ignore' ? 'neutral' : 'primary'}
                  label={t(`clientImport.fields.${field}`)}
                />
              </View>
              <Icon name="chevron-down" />
            </Touchable>
          ))}
        </ListCard>
        {emptyColumnCount > 0 && (
          <Footnote>
            {t('clientImport.emptyColumns', {count: emptyColumnCount})}
          </Footnote>
        )}
      </Stack>
      <BottomSheet
        title={t('clientImport.columnSheetTitle', {
          header: columns[sheet.columnIndex].header,
        })}
        isVisible={sheet.isVisible}
        onClose={closeSheet}>
        <View role="radiogroup">
          {FIELDS.map(field => (
            <RadioRow
              key={field}
              title={t(`clientImport.fields.${field}`)}
              isSelected={field === fields[sheet.columnIndex]}
              onSelect={() => assignField(field)}
            />
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
    field: {maxWidth: '45%'},
  });
