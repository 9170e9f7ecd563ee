/** `initials` applies to the light theme; the dark theme uses `textPrimary`. */
export const avatarHues = [
  { base: '#F52121', initials: '#9D0707' },
  { base: '#FF8000', initials: '#924900' },
  { base: '#FFCC00', initials: '#885D00' },
  { base: '#74B700', initials: '#436900' },
  { base: '#00BE9E', initials: '#006A58' },
  { base: '#238EEB', initials: '#0E599B' },
  { base: '#4638FF', initials: '#2314D6' },
  { base: '#D848CE', initials: '#95168D' },
] as const;

export const avatarOpacity = { start: 0.1, end: 0.4 } as const;
