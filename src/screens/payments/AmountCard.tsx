import {useRef} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {formatAmount, parseAmount} from '../../utils/money';

const MAX_AMOUNT_LENGTH = '5,000.00'.length;
const PLACEHOLDER = '0.00';
const CARET_WIDTH = 4;

/** The field holds pounds as typed. It has the API's name, so that server errors reach it. */
export interface AmountForm {
  amountPence: string;
}

export function AmountCard({
  control,
  caption,
}: {
  control: Control<AmountForm>;
  caption: string;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const {field, fieldState} = useController({
    control,
    name: 'amountPence',
    rules: {
      validate: text =>
        parseAmount(text) !== null || t('payments.take.invalidAmount'),
    },
  });

  function handleBlur() {
    const amountPence = parseAmount(field.value);
    if (amountPence !== null) {
      field.onChange(formatAmount(amountPence));
    }
    field.onBlur();
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        {t('payments.take.amount')}
      </Text>
      <Row gap="none" style={styles.amount}>
        <Text aria-hidden variant="display" allowFontScaling={false}>
          £
        </Text>
        <View style={styles.inputFrame}>
          {/* An input does not grow with its text, so an invisible copy sets the width. */}
          <Text
            aria-hidden
            tabular
            variant="display"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.sizingText}>
            {field.value || PLACEHOLDER}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={t('payments.take.amount')}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            allowFontScaling={false}
            maxLength={MAX_AMOUNT_LENGTH}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.textSecondary}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={handleBlur}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('payments.take.editAmount')}
          color="primary"
          onPress={() => inputRef.current?.focus()}
          style={styles.editButton}
        />
      </Row>
      <Text
        role={fieldState.error ? 'alert' : undefined}
        variant="label"
        align="center"
        color={fieldState.error ? 'error' : 'textSecondary'}
        style={styles.caption}>
        {fieldState.error?.message ?? caption}
      </Text>
    </Card>
  );
}

const createStyles = ({colors, spacing, typography}: Theme) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.lg,
      paddingHorizontal: 0,
    },
    amount: {maxWidth: '100%'},
    inputFrame: {flexShrink: 1},
    sizingText: {opacity: 0, paddingRight: CARET_WIDTH},
    input: {
      ...typography.display,
      position: 'absolute',
      width: '100%',
      height: '100%',
      padding: 0,
      color: colors.text,
      fontVariant: ['tabular-nums'],
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    editButton: {marginRight: -spacing.md},
    caption: {paddingHorizontal: spacing.lg},
  });
