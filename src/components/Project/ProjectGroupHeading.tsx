import { StyleSheet, View } from 'react-native';

import type { ProjectGroup } from '../../domain/projects/projectGroups';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useIsStackedLayout } from '../../theme/useIsStackedLayout';
import { ClientLink } from '../Client/ClientLink';
import { Typography } from '../UI/Typography';
import { useTotalsText } from './totalsText';

interface ProjectGroupHeadingProps {
  group: ProjectGroup;
}

export function ProjectGroupHeading({ group }: ProjectGroupHeadingProps) {
  const totalsText = useTotalsText(group.month);
  const isStacked = useIsStackedLayout();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <ClientLink client={group.client} />
      {group.month.workMs > 0 && (
        <Typography
          variant="caption"
          color="textSecondary"
          isTabular
          style={!isStacked && styles.totals}
        >
          {totalsText}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  stack: { paddingBottom: SPACING.sm },
  totals: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
});
