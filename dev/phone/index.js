// The phone app with fake billing. `npm run start:fake-billing` serves this entry point.
import '../../src/platform/polyfills';

import { logHomeWidgetTap } from '../../src/app/logHomeWidgetTap';
import { registerApp } from '../../src/app/registerApp';
import { registerAndroidWidget } from '../../src/platform/androidWidget/registerAndroidWidget';
import { createNativeServices } from '../../src/platform/createNativeServices';
import { createFakeBilling } from '../fakes/createFakeBilling';

const services = createNativeServices();
const runtime = registerApp({ ...services, billing: createFakeBilling({ clock: services.clock }) });

registerAndroidWidget(runtime.services, eventId => logHomeWidgetTap(runtime, eventId));
