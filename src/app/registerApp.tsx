import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import type { Services } from '../shared/services/Services';
import { App } from './App';
import { createAppRuntime, type AppRuntime } from './createAppRuntime';

/** Starts the runtime before any component mounts, because a headless launch mounts none. */
export function registerApp(services: Services): AppRuntime {
  const runtime = createAppRuntime(services);
  runtime.start();
  AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
  return runtime;
}
