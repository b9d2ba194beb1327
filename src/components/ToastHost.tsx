import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

const VISIBILITY_MS = 2500;
/** Clears the header's title and its Back button. */
const TOP_MARGIN = 72;

const toastConfig: ToastConfig = {
  success: ({text1}) => <ToastCard message={text1} />,
  error: ({text1}) => <ToastCard message={text1} isError />,
};

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={top + TOP_MARGIN}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

function ToastCard({message, isError}: {message?: string; isError?: boolean}) {
  const styles = useStyles(createStyles);
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="status" aria-live="polite" style={styles.card}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'errorContainer' : 'successContainer'}
      />
      <Text
        variant="label"
        weight="semibold"
        color="card"
        style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    card: {
      maxWidth: '90%',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.card,
      // Inverted, so that it stands apart from the cards beneath it.
      backgroundColor: colors.text,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    message: {flexShrink: 1},
  });
