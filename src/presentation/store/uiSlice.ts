import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type englishStrings from '../i18n/en.json';

export type ToastKey = keyof typeof englishStrings.toasts;
type LaunchStatus = 'loading' | 'ready' | 'failed';
/** `rationale_replacing_city` also drops the manual city once permission is granted. */
type LocationSheetPage = 'rationale' | 'rationale_replacing_city' | 'cities';

interface UiState {
  launchStatus: LaunchStatus;
  toast: { key: ToastKey; isError: boolean } | null;
  locationSheet: { isVisible: boolean; page: LocationSheetPage };
}

const initialState: UiState = {
  launchStatus: 'loading',
  toast: null,
  locationSheet: { isVisible: false, page: 'rationale' },
};

export const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    setLaunchStatus(state, action: PayloadAction<LaunchStatus>) {
      state.launchStatus = action.payload;
    },
    showToast(state, action: PayloadAction<ToastKey>) {
      state.toast = { key: action.payload, isError: false };
    },
    showErrorToast(state, action: PayloadAction<ToastKey>) {
      state.toast = { key: action.payload, isError: true };
    },
    hideToast(state) {
      state.toast = null;
    },
    openLocationSheet(state, action: PayloadAction<LocationSheetPage>) {
      state.locationSheet = { isVisible: true, page: action.payload };
    },
    closeLocationSheet(state) {
      state.locationSheet.isVisible = false;
    },
  },
});

export const {
  setLaunchStatus,
  showToast,
  showErrorToast,
  hideToast,
  openLocationSheet,
  closeLocationSheet,
} = uiSlice.actions;
