import { StyleSheet, View } from 'react-native';

import { layoutClockBlocks } from '../../domain/timeline/layoutBlocks';
import { defineStyles } from '../../theme/useTheme';
import { NowLine } from './NowLine';
import { useDayBlocks } from './useDayBlocks';
import { RunningWeekBlock, WeekBlock } from './WeekBlock';

interface WeekColumnProps {
  date: string;
  onOpenEntry: (entryId: string) => void;
}

export function WeekColumn({ date, onOpenEntry }: WeekColumnProps) {
  const styles = useStyles();
  const { day, blocks, projects } = useDayBlocks(date, layoutClockBlocks);
  return (
    <View style={styles.column}>
      {blocks.map((block) => {
        const BlockView = block.isRunning ? RunningWeekBlock : WeekBlock;
        const project = projects.get(block.entry.project_id ?? '');
        return (
          <BlockView
            key={block.id}
            block={block}
            day={day}
            project={project}
            onOpen={onOpenEntry}
          />
        );
      })}
      <NowLine day={day} isClockAxis />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  column: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderColor: palette.borderSoft },
}));
