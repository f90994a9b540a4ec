import type { ReactElement } from 'react';
import type { Target } from '../../core/content/contentSchema';
import { IconButton } from '../components/IconButton';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { getTargetKey, selectFavouriteKeys } from '../store/selectors';
import { toggleFavourite } from '../store/thunks/userDataThunks';

interface FavouriteButtonProps extends Target {
  title: string;
  isOverBar?: boolean;
}

/** Subscribes to its own state, so that starring renders nothing else. */
export function FavouriteButton({ title, isOverBar = false, ...target }: FavouriteButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const isFavourite = useAppSelector((state) => selectFavouriteKeys(state).has(getTargetKey(target)));
  const colors = isOverBar
    ? ({ on: 'barStar', off: 'onBar' } as const)
    : ({ on: 'star', off: 'secondary' } as const);
  return (
    <IconButton
      icon="star"
      isOutline={!isFavourite}
      color={isFavourite ? colors.on : colors.off}
      surface={isOverBar ? 'illustration' : 'none'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { title })}
      onPress={() => void dispatch(toggleFavourite(target))}
    />
  );
}
