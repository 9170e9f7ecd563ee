import {
  createAction,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

import { type ClockReading, readClock } from '../datetime/clockReading';
import type { SqlExecutor } from '../services/Database';
import type { Services } from '../services/Services';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

/** Dispatched after a committed write. The app responds with a refresh. */
export const dataChanged = createAction('dataChanged');

/** A thunk that runs `write` in one transaction. When `write` rejects, nothing changes. */
export function commitChange<Result>(
  write: (tx: SqlExecutor, now: ClockReading) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, _getState, { database, clock }) => {
    const result = await database.transaction(tx => write(tx, readClock(clock)));
    dispatch(dataChanged());
    return result;
  };
}
