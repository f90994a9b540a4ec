import type { ReactElement } from 'react';
import type { Coordinates } from '../../core/geo/coordinates';
import { Text } from '../components/Text';
import { useDistance } from '../hooks/useDistance';

/** The distance at the end of a row, or a dash without a fix. */
export function DistanceText({ target }: { target: Coordinates }): ReactElement {
  const distance = useDistance(target);
  return (
    <Text variant="label" isStrong color={distance ? 'primary' : 'secondary'}>
      {distance ?? '—'}
    </Text>
  );
}
