import type { ReactElement } from 'react';
import { Sheet, SheetBody } from '../components/overlays/Sheet';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { useLocalization } from '../i18n/LocalizationProvider';
import { openTarget, useAppNavigation } from '../routes';
import type { MapPin } from './mapTypes';

interface ClusterSheetProps {
  pins: MapPin[];
  isVisible: boolean;
  onClose(): void;
}

/** Lists the pins of a cluster that zooming cannot split. */
export function ClusterSheet({ pins, isVisible, onClose }: ClusterSheetProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const hasOnlyEvents = pins.every((pin) => pin.target?.target_type === 'event');

  function openPin(pin: MapPin): void {
    onClose();
    if (pin.target) openTarget(navigation, pin.target);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={hasOnlyEvents ? t('common.eventCount', { count: pins.length }) : t('map.atThisSpot')}
      onClose={onClose}
    >
      <SheetBody>
        <RowGroup>
          {pins.map((pin) => (
            <LinkRow
              key={pin.id}
              icon={pin.icon}
              tone={pin.tone}
              title={pin.title}
              subtitle={pin.subtitle}
              onPress={() => openPin(pin)}
            />
          ))}
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
