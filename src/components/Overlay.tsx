import {useState, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsLocked} from '../context/LockContext';
import {useStyles, useTheme} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {ToastHost} from './ToastHost';

const ANIMATION_MS = 180;

export interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  onClose(): void;
  /** iOS presents one modal at a time, so open another modal or a picker from here. */
  onHidden?(): void;
}

/** The app's only modal: a sheet at the bottom or a dialog in the centre. */
export function Overlay({
  position,
  isVisible,
  onClose,
  onHidden,
  children,
}: OverlayProps & {position: 'bottom' | 'center'}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isSheet = position === 'bottom';
  const isLocked = useIsLocked();
  // Most of a screen's overlays are never opened, so each one mounts when it first is.
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  if (isLocked || !hasOpened) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={0.5}
      statusBarTranslucent
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          isSheet ? styles.sheetFrame : styles.dialogFrame,
          {paddingTop: insets.top},
        ]}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.surface,
            isSheet
              ? [styles.sheet, {paddingBottom: insets.bottom}]
              : styles.dialog,
          ]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {isSheet && isVisible && <ToastHost />}
    </Modal>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    modal: {margin: 0},
    sheetFrame: {flex: 1, justifyContent: 'flex-end', alignItems: 'center'},
    dialogFrame: {
      flex: 1,
      justifyContent: 'center',
      alignItems: 'center',
      paddingHorizontal: spacing.xl,
    },
    surface: {width: '100%', maxHeight: '92%', backgroundColor: colors.card},
    sheet: {
      maxWidth: 430,
      borderTopLeftRadius: spacing.xl,
      borderTopRightRadius: spacing.xl,
    },
    dialog: {maxWidth: 380, padding: spacing.sm, borderRadius: spacing.xl},
    content: {gap: spacing.md, padding: spacing.lg},
  });
