import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useDistance } from '../hooks/useDistance';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import type { MapPin } from './mapTypes';

const HALO_ALPHA = '33';

export function PinMarker({ pin }: { pin: MapPin }): ReactElement {
  const color = useTheme().colors[pin.tone];
  return (
    <View
      className="h-12 w-12 items-center justify-center rounded-full"
      style={
        pin.isApproximate && {
          backgroundColor: color + HALO_ALPHA,
          borderColor: color,
          borderWidth: 1,
          borderStyle: 'dashed',
        }
      }
    >
      <View
        className="h-[34px] w-[34px] items-center justify-center rounded-full border-2 border-card"
        style={{ backgroundColor: color }}
      >
        {pin.badge ? (
          <Text variant="label" isStrong color="card" allowFontScaling={false}>
            {pin.badge}
          </Text>
        ) : (
          <Icon name={pin.icon} size={13} color="card" />
        )}
      </View>
    </View>
  );
}

export function ClusterMarker({ pinCount }: { pinCount: number }): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useLocalization();
  return (
    <View
      className="h-12 w-12 items-center justify-center rounded-full"
      style={{ backgroundColor: colors.primary + HALO_ALPHA }}
    >
      <View className="h-[38px] w-[38px] items-center justify-center rounded-full border-2 border-card bg-primary">
        <Text variant="label" isStrong color="onPrimary" allowFontScaling={false}>
          {formatNumber(pinCount)}
        </Text>
      </View>
    </View>
  );
}

export function PinCallout({ pin }: { pin: MapPin }): ReactElement {
  const { joinPhrases } = useLocalization();
  const distance = useDistance(pin.target?.target_type === 'mosque' ? pin : null);
  return (
    // A native callout has no parent to take a width from.
    <View className="w-60 flex-row items-center gap-3 rounded-2xl border border-border bg-card px-4 py-2.5">
      <View className="flex-1">
        <Text variant="label" isStrong>
          {pin.title}
        </Text>
        <Text variant="caption" color="secondary">
          {joinPhrases(pin.subtitle, distance)}
        </Text>
      </View>
      <Icon name="chevron-right" size={12} color="secondary" />
    </View>
  );
}
