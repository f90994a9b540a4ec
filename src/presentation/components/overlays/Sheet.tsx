import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { IconButton } from '../IconButton';
import { CONTENT_CLASS_NAME } from '../layout/contentWidth';
import { Text } from '../Text';
import { Overlay, type OverlayProps } from './Overlay';
import { SlideIn } from './SlideIn';

const TOP_GAP = 32;

interface SheetProps extends OverlayProps {
  /** Takes the full height, so that a list that changes while typing does not resize the sheet. */
  isTall?: boolean;
}

export function Sheet({ isTall = false, children, ...overlay }: SheetProps): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <View
        className="pointer-events-none grow"
        style={{ flexBasis: insets.top + TOP_GAP, flexGrow: isTall ? 0 : 1 }}
      />
      <SlideIn style={isTall ? { flex: 1 } : { flexShrink: 1 }}>
        <View
          className={`${CONTENT_CLASS_NAME} rounded-t-3xl bg-background ${isTall ? 'flex-1' : 'shrink'}`}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center pb-1 pe-2 ps-5 pt-3">
            <Text role="heading" variant="heading" className="flex-1">
              {overlay.title}
            </Text>
            <IconButton icon="times" color="secondary" label={t('common.close')} onPress={overlay.onClose} />
          </View>
          {children}
        </View>
      </SlideIn>
    </Overlay>
  );
}

export function SheetBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-5 pt-1">
      {children}
    </ScrollView>
  );
}
