import type { StartFeature } from './RuntimeContext';

/** The minute tick covers midnight, the missed threshold and changes of the time or zone. */
export const startRefreshTriggers: StartFeature = ({
  services,
  refresh,
  subscribeToForeground,
}) => [
  services.clock.subscribe(() => {
    if (services.lifecycle.getState() !== 'background') {
      refresh();
    }
  }),
  subscribeToForeground(refresh),
];
