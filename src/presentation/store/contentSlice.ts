import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ContentSnapshot } from '../../domain/repositories';

const initialState: ContentSnapshot = { version: null, events: [], mosques: [], sites: [], journeys: [] };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: { setContent: (_state, action: PayloadAction<ContentSnapshot>) => action.payload },
});

export const { setContent } = contentSlice.actions;
