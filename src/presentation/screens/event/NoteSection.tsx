import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';

export function NoteSection({ text, onEdit }: { text: string; onEdit(): void }): ReactElement {
  const { t } = useLocalization();
  return (
    <Section title={t('notes.yourNote')}>
      <Pressable
        role="button"
        accessibilityHint={t('notes.edit')}
        onPress={() => onEdit()}
        className="flex-row items-center gap-3 rounded-2xl border border-border bg-card p-3.5 active:opacity-60"
      >
        <Text hasOwnDirection className="flex-1">
          {text}
        </Text>
        <Icon name="pen" size={14} color="primary" />
      </Pressable>
    </Section>
  );
}
