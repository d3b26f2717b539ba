import type { InkColor, MarkKind, StampType } from '@standlight/core';
import { create } from 'zustand';

export type InkTool = MarkKind | 'eraser';

export interface InkSelection {
  /** Without a tool, one finger scrolls. */
  tool: InkTool | null;
  stampType: StampType;
  color: InkColor;
}

/** Outlives the screen, so that the next song opens with the same pen. */
export const useInkToolStore = create<InkSelection>(() => ({
  tool: 'pen',
  stampType: 'stop',
  color: 'red',
}));
