import type { AccessibilityActionInfo } from 'react-native';

import type { DraggableBlock } from '../../domain/drag/hitTesting';
import { translator } from '../../locales/translator';

/** The screen reader's equivalent of each drag. */
export const BLOCK_ADJUSTMENTS = [
  { name: 'moveEarlier', mode: 'move', stepCount: -1 },
  { name: 'moveLater', mode: 'move', stepCount: 1 },
  { name: 'startEarlier', mode: 'resizeStart', stepCount: -1 },
  { name: 'startLater', mode: 'resizeStart', stepCount: 1 },
  { name: 'endEarlier', mode: 'resizeEnd', stepCount: -1 },
  { name: 'endLater', mode: 'resizeEnd', stepCount: 1 },
] as const;

export const ACTIVATE_ACTION = { name: 'activate', label: translator.t('timeline.actions.open') };
export const SELECT_ACTION = { name: 'select', label: translator.t('timeline.actions.show') };

const ADJUSTMENT_ACTIONS = BLOCK_ADJUSTMENTS.map(({ name, mode }) => ({
  mode,
  action: { name, label: translator.t(`timeline.adjustments.${name}`) },
}));

export function listBlockActions(block: DraggableBlock): AccessibilityActionInfo[] {
  const isAvailable = {
    move: !block.isRunning,
    resizeStart: block.hasStartEdge,
    resizeEnd: block.hasEndEdge,
  };
  const adjustments = ADJUSTMENT_ACTIONS.filter(({ mode }) => isAvailable[mode]);
  return [ACTIVATE_ACTION, ...adjustments.map(({ action }) => action), SELECT_ACTION];
}
