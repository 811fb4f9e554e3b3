import { extendRunningBlock } from '../../domain/drag/hitTesting';
import { EntryBlock, type EntryBlockProps } from './EntryBlock';
import { useRunningEnd } from './useRunningEnd';
import { useLineDurationMs } from './zoomPreference';

/** The block of the running timer. It has its own clock, so a tick renders no other block. */
export function RunningBlock(props: EntryBlockProps) {
  const lineDurationMs = useLineDurationMs();
  const block = extendRunningBlock(props, props.day, useRunningEnd(props.start));
  const heightInLines = (block.displayEnd - block.displayStart) / lineDurationMs;
  return <EntryBlock {...block} heightInLines={heightInLines} />;
}
