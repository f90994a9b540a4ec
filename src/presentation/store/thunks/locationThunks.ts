import type { City } from '../../../core/cities/cityTable';
import type { PhoneFix } from '../../../core/location/phoneFix';
import type { LocationAccess, Position } from '../../../domain/services/locationService';
import { setAccess, setFix, updateLiveFix } from '../locationSlice';
import type { AppThunk } from '../store';
import { closeLocationSheet, openLocationSheet } from '../uiSlice';
import { attemptTask } from './attemptTask';
import { updateSettings } from './settingsThunks';

export function loadCachedFix(): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    const storedFix = await repositories.fix.getFix();
    if (storedFix) dispatch(setFix({ ...storedFix, source: 'cached' }));
  };
}

/** A failed write is ignored: the fix stays in memory, and the next one is written again. */
function cacheFix(fix: PhoneFix): AppThunk {
  return (_dispatch, _getState, { repositories }) => repositories.fix.saveFix(fix).catch(() => undefined);
}

function applyAccess(access: LocationAccess): AppThunk {
  return async (dispatch, _getState, { repositories, links }) => {
    dispatch(setAccess(access));
    const isDenied = access.permission === 'denied' || access.permission === 'blocked';
    // iOS reports a denial to every app while location services are off.
    if (!isDenied || (links.platform === 'ios' && !access.areServicesEnabled)) return;
    dispatch(setFix(null));
    await repositories.fix.deleteFix();
  };
}

/** A failed read keeps the previous access until the next refresh. */
export function refreshAccess(): AppThunk {
  return (dispatch, _getState, { location }) =>
    location
      .getAccess()
      .then((access) => dispatch(applyAccess(access)))
      .catch(() => undefined);
}

/** The sheet closes after the answer, because iOS drops a prompt requested while a modal is closing. */
export function requestAccess(): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, getState, { location }) => {
    const isReplacingCity = getState().ui.locationSheet.page === 'rationale_replacing_city';
    const access = await location.requestAccess().finally(() => dispatch(closeLocationSheet()));
    await dispatch(applyAccess(access));
    if (isReplacingCity && access.permission === 'granted')
      await dispatch(updateSettings({ manual_location: null }));
  }, 'locationFailed');
}

export function recordPosition(position: Position): AppThunk {
  return async (dispatch, getState, { clock, locale }) => {
    const previousFix = getState().location.throttledFix;
    const fix: PhoneFix = {
      ...position,
      source: 'gps',
      tz: locale.getTimeZone(),
      captured_at: clock.getNow().getTime(),
    };
    dispatch(updateLiveFix(fix));
    if (getState().location.throttledFix !== previousFix) await dispatch(cacheFix(fix));
  };
}

/** Once the watch stops or loses its signal, its last position is only a cached one. */
export function expireLiveFix(): AppThunk {
  return async (dispatch, getState) => {
    const { latestFix } = getState().location;
    if (latestFix?.source !== 'gps') return;
    dispatch(setFix({ ...latestFix, source: 'cached' }));
    await dispatch(cacheFix(latestFix));
  };
}

export function chooseCity({ name_en, name_ar, country_code, lat, lng, tz }: City): AppThunk {
  return async (dispatch, _getState, { locale }) => {
    const manual_location = {
      name: name_en,
      name_ar,
      country_code,
      lat,
      lng,
      tz,
      phone_tz: locale.getTimeZone(),
    };
    dispatch(closeLocationSheet());
    await dispatch(updateSettings({ manual_location }));
  };
}

/** Without permission the city stays, so that declining the prompt does not leave the user with no location. */
export function switchToPhoneLocation(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().location.access?.permission !== 'granted') {
      dispatch(openLocationSheet('rationale_replacing_city'));
      return;
    }
    dispatch(closeLocationSheet());
    await dispatch(updateSettings({ manual_location: null }));
  };
}

/** Records the answer "Yes" to "Are you still in …?". */
export function confirmLocation(): AppThunk {
  return async (dispatch, getState, { clock, locale }) => {
    const { settings, location } = getState();
    const phone_tz = locale.getTimeZone();
    if (settings.manual_location) {
      await dispatch(updateSettings({ manual_location: { ...settings.manual_location, phone_tz } }));
    } else if (location.latestFix) {
      const fix = {
        ...location.latestFix,
        confirmation: { confirmed_at: clock.getNow().getTime(), phone_tz },
      };
      dispatch(setFix(fix));
      await dispatch(cacheFix(fix));
    }
  };
}
