import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { parseSettings, type Settings } from '../../core/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: parseSettings({}, null),
  reducers: { replaceSettings: (_state, action: PayloadAction<Settings>) => action.payload },
});

/** An unchanged field keeps its identity, so that one change renders only the screens that use it. */
export function setSettings(current: Settings, next: Settings): PayloadAction<Settings> {
  return settingsSlice.actions.replaceSettings(replaceEqualDeep(current, next));
}
