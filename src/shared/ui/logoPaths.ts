/** The app's mark in a 120 by 120 view box. The capsule is drawn rotated by -45 degrees. */
export const logoPaths = {
  track: 'M5.5 60A54.5 54.5 0 0 1 60 5.5',
  arc: 'M60 5.5A54.5 54.5 0 1 1 5.5 60',
  capsule:
    'M42 44H78A16 16 0 0 1 78 76H42A16 16 0 0 1 42 44ZM60 50.5V69.5H78A9.5 9.5 0 0 0 78 50.5Z',
};
