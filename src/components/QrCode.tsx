import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useStyles, useTheme} from '../context/ThemeContext';
import type {Theme} from '../theme';

/** Dark on light in both themes, since some cameras cannot read an inverted code. */
export function QrCode({url, label}: {url: string; label: string}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={url}
        size={200}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.qrBackground,
    },
  });
