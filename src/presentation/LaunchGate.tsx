import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Spinner } from './components/Spinner';
import { FullStateMessage } from './components/StateMessage';
import { useLocalization } from './i18n/LocalizationProvider';
import { useDependencies } from './services';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { launchApp } from './store/thunks/contentThunks';
import { FONT_ASSETS } from './theme/typography';

/** Holds the splash screen until fonts and storage are ready, and offers a retry when storage fails. */
export function LaunchGate({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { hideSplashScreen } = useDependencies();
  const launchStatus = useAppSelector((state) => state.ui.launchStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // Without its fonts the app is still usable, in the system's typeface.
  const isLoading = launchStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => void dispatch(launchApp()), [dispatch]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading, hideSplashScreen]);

  function renderContent(): ReactNode {
    if (isLoading) return <Spinner />;
    if (launchStatus === 'ready') return children;
    return (
      <FullStateMessage
        icon="database"
        tone="red"
        title={t('errors.storageTitle')}
        message={t('errors.storageMessage')}
        actions={[{ label: t('common.retry'), onPress: () => void dispatch(launchApp()) }]}
      />
    );
  }

  return <View className="flex-1 justify-center bg-background">{renderContent()}</View>;
}
