import {t} from 'i18next';
import {useState, type ReactNode, type Ref} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Field, FIELD_PADDING, type FieldProps} from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  icon,
  hint,
  error,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...{label, hidesLabel, icon, hint, error, isFocused}}>
      <View style={styles.inputFrame}>
        {inputProps.multiline && (
          // An invisible copy of the text gives the field its height, so it grows and shrinks.
          <Text aria-hidden style={[styles.text, styles.sizingText, style]}>
            {`${inputProps.value || inputProps.placeholder || ''}\u200b`}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          // iOS keeps the caret above the keyboard only in an input that does not itself scroll.
          scrollEnabled={false}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.text,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
      </View>
      {(trailing || secureTextEntry) && (
        <View style={styles.trailing}>
          {trailing ?? (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                isRevealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
      )}
    </Field>
  );
}

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form. A keystroke re-renders only this field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}

const createStyles = ({colors, spacing, typography}: Theme) =>
  StyleSheet.create({
    inputFrame: {flex: 1, minWidth: 0},
    text: {
      ...typography.body,
      padding: FIELD_PADDING,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    sizingText: {opacity: 0},
    multilineInput: {
      position: 'absolute',
      top: 0,
      left: 0,
      width: '100%',
      height: '100%',
      textAlignVertical: 'top',
    },
    trailing: {justifyContent: 'center', paddingRight: spacing.xs},
  });
