// The phone app with fake billing. `npm run start:fake-billing` serves this entry point.
import '../../src/platform/polyfills';

import { registerApp } from '../../src/app/registerApp';
import { createNativeServices } from '../../src/platform/createNativeServices';
import { createFakeBilling } from '../fakes/createFakeBilling';

const services = createNativeServices();

registerApp({ ...services, billing: createFakeBilling({ clock: services.clock }) });
