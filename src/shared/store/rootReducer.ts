import { combineSlices } from '@reduxjs/toolkit';

import { queryApi } from './queryApi';

/** Each feature adds its slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(queryApi);
