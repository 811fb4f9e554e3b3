import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { defineStyles } from '../../theme/useTheme';
import { DialogScope } from './DialogScope';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Typography } from './Typography';
import { useSlideInStyle } from './useSlideInStyle';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Icon buttons before the close button. */
  headerActions?: ReactNode;
  /** The actions, pinned above the keyboard. */
  footer?: ReactNode;
  /** Gives `children` the full height and no ScrollView, for a virtualised list. */
  isFullHeight?: boolean;
}

/** The body of a route that is registered with `SHEET_OPTIONS`. A wide window centres it. */
export function Sheet({
  title,
  onClose,
  children,
  headerActions,
  footer,
  isFullHeight,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A `NoticeArea` sets `top` to 0, but on iOS a sheet covers its notices and the status bar.
  const topInset = Math.max(top, initialWindowMetrics?.insets.top ?? 0);
  const isWide = useIsWideLayout();
  const slideInStyle = useSlideInStyle();
  return (
    <DialogScope onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // On Android a sheet starts below any notices, not at the top of the window.
        automaticOffset
        keyboardVerticalOffset={-bottom}
        style={[styles.container, isWide && styles.dialogContainer]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { marginTop: topInset + SPACING.md, paddingBottom: isWide ? SPACING.sm : bottom },
            isWide && styles.dialog,
            slideInStyle,
          ]}
        >
          <View style={styles.header}>
            <Typography
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Typography>
            {headerActions}
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            Boolean(children) && (
              <SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
            )
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </DialogScope>
  );
}

const useStyles = defineStyles((palette) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  dialogContainer: { justifyContent: 'center' },
  dialog: { marginTop: SPACING.xxxl, marginBottom: SPACING.xxxl, borderRadius: RADII.sheet },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.xxl,
    paddingRight: SPACING.md,
  },
  title: { flex: 1, alignSelf: 'center' },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
