import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hideToast } from '../../store/uiSlice';
import { FLOATING_SHADOW } from '../../theme/colors';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SlideIn } from './SlideIn';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
/** Clears the tab bar and a form's submit button. */
const BOTTOM_CLEARANCE = 132;

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector((state) => state.ui.toast);
  useAnnouncement(toast && t(`toasts.${toast.key}`));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(hideToast()), toast.isError ? ERROR_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + BOTTOM_CLEARANCE }}
    >
      <SlideIn key={toast.key} style={{ maxWidth: '100%' }}>
        <View
          role="status"
          className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${toast.isError ? 'bg-red' : 'bg-text'}`}
          style={FLOATING_SHADOW}
        >
          <Icon name={toast.isError ? 'exclamation-circle' : 'check-circle'} color="card" />
          <Text variant="label" isStrong color="card" className="shrink">
            {t(`toasts.${toast.key}`)}
          </Text>
        </View>
      </SlideIn>
    </View>
  );
}
