export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  /** Between the screen's edge and a control that is not in a card. */
  gutter: 12,
  /** Between the screen's edge and text. */
  inset: 20,
} as const;

export const radii = { card: 28, control: 24, cell: 16, full: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, row: 60, icon: 24, tabBar: 58 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Milliseconds. */
export const durations = { standard: 180, exit: 120, slow: 260 } as const;
