import type { GridPoint } from '../../../domain/drag/geometry';
import type { TapTarget } from './useGridTap';
import type { GridViewport } from './useGridViewport';

/** A phone needs nothing here: an active gesture cancels the native scroll by itself. */
export function useBrowserInput(
  _viewport: GridViewport,
  _findTapTarget: (point: GridPoint) => TapTarget | null,
): void {}
