import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { READING_SIZE_PERCENT } from '../../../core/settings/settings';
import { IconButton } from '../../components/IconButton';
import { Sheet, SheetBody } from '../../components/overlays/Sheet';
import { Stepper } from '../../components/Stepper';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/thunks/settingsThunks';

/** The sheet is short, so that the story stays visible while its size changes. */
export function TextSizeButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const percent = useAppSelector((state) => state.settings.reading_size_percent);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('event.textSize');
  return (
    <>
      <IconButton
        icon="text-height"
        color="onBar"
        surface="illustration"
        label={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <SheetBody>
          <View className="items-center">
            <Stepper
              label={label}
              value={percent}
              valueText={t('units.percent', { value: percent })}
              range={READING_SIZE_PERCENT}
              onChange={(computeValue) =>
                dispatch(
                  updateSettings((settings) => ({
                    reading_size_percent: computeValue(settings.reading_size_percent),
                  })),
                )
              }
            />
          </View>
        </SheetBody>
      </Sheet>
    </>
  );
}
