export type HomeWidgetSize = 'small' | 'medium';

/** The layout that the preview and the Android widget share, in points. */
export const homeWidgetMetrics = {
  cornerRadius: 24,
  inset: 14,
  panelWidth: 112,
  bandHeight: 68,
  rowHeight: 48,
  markSize: 28,
  ringSizes: { small: 46, medium: 64 },
  ringTextSizes: { small: 12, medium: 16 },
} as const;

export function getMaxRowCount(size: HomeWidgetSize, height: number): number {
  return size === 'small' ? 1 : Math.max(1, Math.floor(height / homeWidgetMetrics.rowHeight));
}
