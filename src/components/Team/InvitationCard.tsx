import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from '../UI/Card';
import { StatusTag } from '../UI/StatusTag';
import { Typography } from '../UI/Typography';

interface InvitationCardProps {
  tagLabel: string;
  title: string;
  message: string;
  /** The actions. */
  children: ReactNode;
}

export function InvitationCard({ tagLabel, title, message, children }: InvitationCardProps) {
  return (
    <Card>
      <View style={styles.tag}>
        <StatusTag tone="info" icon="mail-outline" label={tagLabel} />
      </View>
      <Typography role="heading" variant="subtitle" weight="semibold">
        {title}
      </Typography>
      <Typography color="textSecondary" style={styles.message}>
        {message}
      </Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'flex-start' },
  message: { marginBottom: SPACING.sm },
});
