import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countCharacters, type LengthLimits } from '../../../core/text/textSchema';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SectionTitle } from '../Section';
import { Text } from '../Text';
import { TextInput } from './TextInput';

interface TextAreaProps {
  label: string;
  placeholder: string;
  limits: LengthLimits;
  value: string;
  isInvalid: boolean;
  autoFocus?: boolean;
  onChange(value: string): void;
}

/** Over-long text is kept and reported, because `maxLength` would silently cut a paste. */
export function TextArea({
  label,
  placeholder,
  limits,
  value,
  isInvalid,
  autoFocus,
  onChange,
}: TextAreaProps): ReactElement {
  const { t } = useLocalization();
  const characterCount = countCharacters(value);
  const isTooLong = characterCount > limits.max;
  const hasError = isInvalid || isTooLong;

  function describeError(): string {
    if (isTooLong) return t('form.tooLong', { count: characterCount - limits.max });
    return characterCount < limits.min
      ? t('form.tooShort', { count: limits.min })
      : t('form.invalidCharacter');
  }

  useAnnouncement(isInvalid ? describeError() : null);

  return (
    <View>
      <SectionTitle title={label} />
      <TextInput
        multiline
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        textAlignVertical="top"
        className={`max-h-56 min-h-36 rounded-2xl border bg-card p-4 ${hasError ? 'border-red' : 'border-border'}`}
      />
      <View className="flex-row justify-end gap-3 px-1 pt-1.5">
        {hasError && (
          <Text role="alert" variant="label" color="red" className="flex-1">
            {describeError()}
          </Text>
        )}
        <Text variant="label" color={isTooLong ? 'red' : 'secondary'}>
          {t('form.characterCount', { length: characterCount, max: limits.max })}
        </Text>
      </View>
    </View>
  );
}
