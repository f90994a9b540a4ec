import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Target } from '../../core/content/contentSchema';
import type { FeedbackDraft } from '../../core/feedback/feedbackDraft';
import type { Note } from '../../core/notes/note';

interface UserDataState {
  favourites: Target[];
  notes: Note[];
  drafts: FeedbackDraft[];
}

const initialState: UserDataState = { favourites: [], notes: [], drafts: [] };

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    setUserData: (state, action: PayloadAction<Partial<UserDataState>>) => ({ ...state, ...action.payload }),
  },
});

export const { setUserData } = userDataSlice.actions;
