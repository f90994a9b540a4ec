import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Target } from '../../../core/content/contentSchema';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/inputs/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SearchResultList } from '../../search/SearchResultList';
import { useContentSearch } from '../../search/useContentSearch';
import { useTargetName } from './useTargetName';

function TargetSearch({ onSelect }: { onSelect(target: Target): void }): ReactElement {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  return (
    <>
      <View className="px-4">
        <SearchField label={t('biography.searchLabel')} value={query} onChange={setQuery} />
      </View>
      <SearchResultList {...useContentSearch(query)} onSelect={onSelect} />
    </>
  );
}

interface TargetPickerProps {
  target: Target | null;
  onChange(target: Target | null): void;
}

export function TargetPicker({ target, onChange }: TargetPickerProps): ReactElement {
  const { t } = useLocalization();
  const targetName = useTargetName(target);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTarget(selectedTarget: Target): void {
    setIsSheetVisible(false);
    onChange(selectedTarget);
  }

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="link"
          tone={target ? 'primary' : 'secondary'}
          title={targetName ?? t('feedback.linkRecord')}
          subtitle={t(target ? `feedback.linked.${target.target_type}` : 'feedback.optional')}
          accessory={
            target && (
              <IconButton
                icon="times"
                color="secondary"
                label={t('feedback.removeLink')}
                onPress={() => onChange(null)}
              />
            )
          }
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet
        isTall
        isVisible={isSheetVisible}
        title={t('feedback.linkRecord')}
        onClose={() => setIsSheetVisible(false)}
      >
        <TargetSearch onSelect={selectTarget} />
      </Sheet>
    </>
  );
}
