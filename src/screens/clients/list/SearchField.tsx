import {memo, startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Stack';
import {MAX_PINNED_TEXT_SCALE} from '../../../components/Text';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';

interface SearchFieldProps {
  /** Called in a transition, so that rendering the results never holds up typing. */
  onSearch(searchText: string): void;
}

export const SearchField = memo(function MemoizedSearchField({
  onSearch,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [value, setValue] = useState('');

  function changeValue(newValue: string) {
    setValue(newValue);
    startTransition(() => onSearch(newValue.trim()));
  }

  return (
    <Row style={styles.frame}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={t('clients.search.placeholder')}
        placeholder={t('clients.search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={changeValue}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
        style={styles.input}
      />
      {!!value && (
        <IconButton
          icon="close"
          label={t('clients.search.clear')}
          onPress={() => changeValue('')}
        />
      )}
    </Row>
  );
});

const createStyles = ({colors, spacing, radii, sizes, typography}: Theme) =>
  StyleSheet.create({
    frame: {
      paddingLeft: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      paddingRight: spacing.lg,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });
