import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import type {TextFieldName} from './noteContent';

export function FieldTitle({field}: {field: TextFieldName}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const title = t(`notes.fields.${field}`);
  return (
    <Row>
      <Row aria-hidden style={styles.badge}>
        <Text
          variant="caption"
          weight="bold"
          color="onPrimaryContainer"
          maxFontSizeMultiplier={1.3}>
          {title[0]}
        </Text>
      </Row>
      <Text role="heading" weight="semibold">
        {title}
      </Text>
    </Row>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    badge: {
      width: 26,
      height: 26,
      justifyContent: 'center',
      borderRadius: spacing.sm,
      backgroundColor: colors.primaryContainer,
    },
  });
