import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { parseSettings } from '../../core/settings/settings';
import type { Dependencies } from '../services';
import { contentSlice } from './contentSlice';
import { locationSlice } from './locationSlice';
import { settingsSlice } from './settingsSlice';
import { uiSlice } from './uiSlice';
import { userDataSlice } from './userDataSlice';

const rootReducer = combineSlices(contentSlice, locationSlice, settingsSlice, uiSlice, userDataSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;

export function createStore(dependencies: Dependencies): Store<RootState> & { dispatch: AppDispatch } {
  return configureStore({
    reducer: rootReducer,
    // The storage error screen needs a language before the stored settings are read.
    preloadedState: { settings: parseSettings({}, dependencies.locale.getLanguageCode()) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks would traverse all content on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
