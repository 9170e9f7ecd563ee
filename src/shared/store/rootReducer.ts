import { combineSlices } from '@reduxjs/toolkit';

import { queryApi } from './queryApi';

/** Each slice adds its state here by declaration merging. */
export interface InjectedState {}

/** Each slice adds its reducer with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(queryApi).withLazyLoadedSlices<InjectedState>();
