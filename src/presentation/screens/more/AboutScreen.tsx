import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { ControlRow } from '../../components/rows/ControlRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { DetailHeading } from '../../records/DetailHeading';
import { useAppNavigation } from '../../routes';
import { useDependencies } from '../../services';
import { useAppSelector } from '../../store/hooks';

const CREDITS = [
  { key: 'quran', icon: 'quran' },
  { key: 'sources', icon: 'book' },
  { key: 'places', icon: 'map-marked-alt' },
  { key: 'cities', icon: 'city' },
  { key: 'calculations', icon: 'clock' },
  { key: 'typefaces', icon: 'font' },
  { key: 'software', icon: 'code' },
] as const;

function TextCard({ text }: { text: string }): ReactElement {
  return (
    <View className="rounded-2xl border border-border bg-card p-4">
      <Text>{text}</Text>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { t, formatNumber } = useLocalization();
  const navigation = useAppNavigation();
  const { appVersion } = useDependencies();
  const contentVersion = useAppSelector((state) => state.content.version?.version);
  return (
    <DetailScreen title={t('about.title')} illustration="kaaba">
      <DetailHeading title={t('common.appName')} subtitle={t('about.tagline')} coordinates={null}>
        <Badge
          tone="primary"
          label={t('about.version', {
            version: appVersion.split('.').map(Number).map(formatNumber).join('.'),
          })}
        />
        <Badge label={t('about.contentVersion', { version: contentVersion })} />
      </DetailHeading>
      <Section title={t('about.textTitle')}>
        <TextCard text={t('about.text')} />
        <Button
          variant="tinted"
          icon="paper-plane"
          label={t('feedback.title')}
          onPress={() => navigation.navigate('SendFeedback')}
        />
      </Section>
      <Section title={t('about.privacyTitle')}>
        <TextCard text={t('about.privacy')} />
      </Section>
      <Section title={t('about.creditsTitle')}>
        <RowGroup>
          {CREDITS.map(({ key, icon }) => (
            <ControlRow
              key={key}
              icon={icon}
              tone="gold"
              title={t(`about.credits.${key}.title`)}
              subtitle={t(`about.credits.${key}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
    </DetailScreen>
  );
}
