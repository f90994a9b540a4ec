import type { ReactElement } from 'react';
import { Sheet } from '../components/overlays/Sheet';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openAppSettings } from '../store/thunks/linkThunks';
import { requestAccess } from '../store/thunks/locationThunks';
import { closeLocationSheet } from '../store/uiSlice';
import { CityPicker } from './CityPicker';
import { PermissionRationale } from '../components/overlays/PermissionRationale';
import { useChooseCityAction } from './useLocationPrompt';

/** One modal holds both the rationale and the city list, because iOS cannot show two at once. */
export function LocationSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { isVisible, page } = useAppSelector((state) => state.ui.locationSheet);
  const isBlocked = useAppSelector((state) => state.location.access?.permission === 'blocked');
  const chooseCityAction = useChooseCityAction();
  const isCityPage = page === 'cities';

  function openSettings(): void {
    dispatch(closeLocationSheet());
    void dispatch(openAppSettings());
  }

  return (
    <Sheet
      isVisible={isVisible}
      isTall={isCityPage}
      title={t(isCityPage ? 'location.chooseCity' : 'location.rationaleTitle')}
      onClose={() => dispatch(closeLocationSheet())}
    >
      {isCityPage ? (
        <CityPicker />
      ) : (
        <PermissionRationale
          illustration="mosque"
          message={t(isBlocked ? 'location.status.blocked.message' : 'location.rationaleMessage')}
          mainAction={
            isBlocked
              ? { label: t('common.openSettings'), onPress: openSettings }
              : { label: t('common.continue'), onPress: () => dispatch(requestAccess()) }
          }
          alternativeAction={chooseCityAction}
        />
      )}
    </Sheet>
  );
}
