import type { Target } from '../../../core/content/contentSchema';
import { UNTRIED_STATUS } from '../../../core/feedback/feedbackDraft';
import type { FeedbackInput } from '../../../core/feedback/feedbackSchema';
import type { NoteSubject } from '../../../core/notes/note';
import type { AppThunk } from '../store';
import { showToast } from '../uiSlice';
import { setUserData } from '../userDataSlice';
import { attemptTask } from './attemptTask';

export function loadUserData(): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    const [favourites, notes, drafts] = await Promise.all([
      repositories.favourites.listFavourites(),
      repositories.notes.listNotes(),
      repositories.feedback.listDrafts(),
    ]);
    dispatch(setUserData({ favourites, notes, drafts }));
  };
}

export function loadDrafts(): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    dispatch(setUserData({ drafts: await repositories.feedback.listDrafts() }));
  };
}

export function toggleFavourite(target: Target): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, _getState, { repositories }) => {
    await repositories.favourites.toggleFavourite(target);
    dispatch(setUserData({ favourites: await repositories.favourites.listFavourites() }));
  });
}

/** Rejects on a storage failure, which the form shows beside the text. */
export function saveNote(subject: NoteSubject, text: string): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    await repositories.notes.saveNote(subject, text);
    dispatch(setUserData({ notes: await repositories.notes.listNotes() }));
    dispatch(showToast('noteSaved'));
  };
}

export function deleteNote(eventId: string): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, _getState, { repositories }) => {
    await repositories.notes.deleteNote(eventId);
    dispatch(setUserData({ notes: await repositories.notes.listNotes() }));
    dispatch(showToast('noteDeleted'));
  }, 'deleteFailed');
}

/** Rejects on a storage failure, which the form shows beside the text. */
export function queueFeedback(input: FeedbackInput): AppThunk {
  return async (dispatch, _getState, { repositories, isOnline }) => {
    await repositories.feedback.addDraft(input);
    await dispatch(loadDrafts());
    dispatch(showToast(isOnline.getValue() ? 'feedbackSending' : 'feedbackQueued'));
  };
}

export function retryFeedback(draftId: number): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, _getState, { repositories }) => {
    await repositories.feedback.updateStatus(draftId, UNTRIED_STATUS);
    await dispatch(loadDrafts());
  });
}
