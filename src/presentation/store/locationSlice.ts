import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isSignificantChange, type PhoneFix } from '../../core/location/phoneFix';
import type { LocationAccess } from '../../domain/services/locationService';

interface LocationState {
  /** Null until first read. */
  access: LocationAccess | null;
  /** Follows every position: for the compass. */
  latestFix: PhoneFix | null;
  /** Follows movements above 50 m: for distances and prayer times. */
  throttledFix: PhoneFix | null;
  hasTimedOut: boolean;
  /** Incremented to restart the position watch. */
  retryCount: number;
}

const initialState: LocationState = {
  access: null,
  latestFix: null,
  throttledFix: null,
  hasTimedOut: false,
  retryCount: 0,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setAccess(state, action: PayloadAction<LocationAccess>) {
      if (!shallowEqual(state.access, action.payload)) state.access = action.payload;
    },
    setFix(state, action: PayloadAction<PhoneFix | null>) {
      state.latestFix = action.payload;
      state.throttledFix = action.payload;
    },
    updateLiveFix(state, action: PayloadAction<PhoneFix>) {
      state.latestFix = action.payload;
      if (isSignificantChange(state.throttledFix, action.payload)) state.throttledFix = action.payload;
    },
    setHasTimedOut(state, action: PayloadAction<boolean>) {
      state.hasTimedOut = action.payload;
    },
    restartWatch(state) {
      state.retryCount += 1;
    },
  },
});

export const { setAccess, setFix, updateLiveFix, setHasTimedOut, restartWatch } = locationSlice.actions;
