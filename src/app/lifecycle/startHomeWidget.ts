import { navigationRequested } from '../../shared/navigation/navigationRequestSlice';
import type { StartFeature } from './RuntimeContext';

/** The refresh comes first, so that the sheet shows a tap that was still in an action file. */
export const startHomeWidget: StartFeature = ({ services, store, refresh }) => [
  services.homeWidgetStorage.subscribeToDoseLinks(async eventId => {
    await refresh();
    store.dispatch(navigationRequested({ screen: 'DoseSheet', eventId }));
  }),
];
