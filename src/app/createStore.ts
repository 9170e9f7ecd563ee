import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import type { Services } from '../shared/services/Services';
import { queryApi } from '../shared/store/queryApi';
import { rootReducer } from '../shared/store/rootReducer';

export function createStore(services: Services) {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(queryApi.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return { store, listeners };
}

export type AppStore = ReturnType<typeof createStore>['store'];
