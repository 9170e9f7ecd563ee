import './src/platform/polyfills';

import { registerApp } from './src/app/registerApp';
import { createNativeServices } from './src/platform/createNativeServices';

registerApp(createNativeServices());
