import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';

/** A shorter wait shows nothing, so that the spinner does not flash. */
const SPINNER_DELAY_MS = 400;

export function Spinner(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="h-[72px] items-center justify-center">
      {isVisible && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      )}
    </View>
  );
}
