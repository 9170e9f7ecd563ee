/** `system` is the OS default. Every other id names a file bundled for both platforms. */
export const SOUND_IDS = ['system', 'chime', 'marimba', 'harp', 'droplet', 'beacon'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export const FREE_SOUND_IDS: readonly SoundId[] = ['system', 'chime'];
