import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Source } from '../../../core/content/contentSchema';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/rows/LinkRow';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { formatCitation } from './eventTexts';

function SourceField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function SourceRow({ source }: { source: Source }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkRow
        icon="book"
        tone="gold"
        title={formatCitation(source, localization)}
        isExpanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} color="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-2 pb-3.5 pe-4 ps-[66px]">
          <SourceField
            label={t('sources.edition')}
            value={t(`sources.collections.${source.collection}.edition`)}
          />
          <SourceField label={t('sources.searchPhrase')} value={source.search_phrase} />
          {source.grade && (
            <SourceField label={t('sources.grade')} value={t(`sources.grades.${source.grade}`)} />
          )}
        </View>
      )}
    </>
  );
}
