import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ScrollBody } from '../UI/ScrollBody';
import { Typography } from '../UI/Typography';

const MAX_FORM_WIDTH = 420;

interface SignedOutLayoutProps {
  title: string;
  message?: string;
  /** Shown above the title, on the screen that has no native header. */
  logo?: ReactNode;
  children: ReactNode;
}

export function SignedOutLayout({ title, message, logo, children }: SignedOutLayoutProps) {
  return (
    <ScrollBody>
      <View style={[styles.column, logo !== undefined && styles.centered]}>
        {logo}
        <View style={styles.heading}>
          <Typography role="heading" variant="display">
            {title}
          </Typography>
          {message ? <Typography color="textSecondary">{message}</Typography> : null}
        </View>
        {children}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  centered: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg },
  heading: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
