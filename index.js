import './src/platform/polyfills';

import { logHomeWidgetTap } from './src/app/logHomeWidgetTap';
import { registerApp } from './src/app/registerApp';
import { registerAndroidWidget } from './src/platform/androidWidget/registerAndroidWidget';
import { createNativeServices } from './src/platform/createNativeServices';

const runtime = registerApp(createNativeServices());

registerAndroidWidget(runtime.services, eventId => logHomeWidgetTap(runtime, eventId));
