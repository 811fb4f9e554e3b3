import { FONT_FAMILIES, RADII, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { BLOCK_RADIUS, BLOCK_VERTICAL_PADDING } from './gridDimensions';

const GRIP_WIDTH = 20;
const ACCENT_WIDTH = 3;

/** The look of a block, shared with the preview that stands in for it during a drag. */
export const useBlockStyles = defineStyles((palette) => ({
  /** The block's exact frame. Its padding separates blocks that touch. */
  slot: { position: 'absolute', paddingRight: SPACING.xxs, paddingBottom: 1, overflow: 'hidden' },
  block: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingTop: BLOCK_VERTICAL_PADDING,
    borderLeftWidth: ACCENT_WIDTH,
    borderRadius: BLOCK_RADIUS,
  },
  /** A block that is its own slot, in one native view. Its borders separate blocks that touch. */
  positionedBlock: {
    position: 'absolute',
    borderRightWidth: SPACING.xxs,
    borderBottomWidth: 1,
    borderColor: palette.background,
    overflow: 'hidden',
  },
  shortBlock: { justifyContent: 'center', paddingTop: 0 },
  singleLineBlock: { borderRadius: 6 },
  rowBlock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  narrowBlock: { paddingHorizontal: SPACING.xxs },
  /** Above the now line, which would strike through the text of a new timer. */
  runningBlock: { zIndex: 1 },
  openStart: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openEnd: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  title: {
    ...TEXT_STYLES.label,
    fontSize: 13,
    fontFamily: FONT_FAMILIES.semibold,
    letterSpacing: -0.1,
  },
  detail: {
    ...TEXT_STYLES.label,
    fontFamily: FONT_FAMILIES.regular,
    lineHeight: 15,
    letterSpacing: 0,
  },
  grip: {
    position: 'absolute',
    left: '50%',
    width: GRIP_WIDTH,
    height: 2,
    marginLeft: -GRIP_WIDTH / 2,
    borderRadius: RADII.pill,
    opacity: 0.55,
  },
  startGrip: { top: 1 },
  endGrip: { bottom: 1 },
}));
