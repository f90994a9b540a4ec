import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../core/search/queryTerms';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-2xl border bg-card ps-4 ${isFocused ? 'border-primary' : 'border-border'}`}
    >
      <Icon name="search" size={15} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('search.shortLabel') : label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-3 py-2"
      />
      {value !== '' && (
        <IconButton
          icon="times-circle"
          color="secondary"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
