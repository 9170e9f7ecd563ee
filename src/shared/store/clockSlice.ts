import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { type ClockReading, createClockReading } from '../datetime/clockReading';
import type { LocalDate } from '../datetime/types';
import { rootReducer } from './rootReducer';

declare module './rootReducer' {
  interface InjectedState {
    clock: ClockReading;
  }
}

const clockSlice = createSlice({
  name: 'clock',
  initialState: createClockReading(0, 'UTC'),
  reducers: {
    clockRead(state, { payload }: PayloadAction<ClockReading>) {
      const isSameMinute =
        state.dateTime === payload.dateTime && state.timeZone === payload.timeZone;
      return isSameMinute ? state : payload;
    },
  },
  selectors: { selectNow: state => state, selectToday: state => state.date },
}).injectInto(rootReducer);

export const { clockRead } = clockSlice.actions;
export const { selectNow, selectToday } = clockSlice.selectors;

/** The current time, for display. It changes once a minute; a write reads the `Clock` instead. */
export function useNow(): ClockReading {
  return useSelector(selectNow);
}

export function useToday(): LocalDate {
  return useSelector(selectToday);
}
