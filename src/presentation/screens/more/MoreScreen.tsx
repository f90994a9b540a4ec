import type { ReactElement } from 'react';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabScreen } from '../../components/layout/TabScreen';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';

export function MoreScreen(): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { favourites, notes, drafts } = useAppSelector((state) => state.userData);
  const unsentCount = drafts.filter((draft) => draft.state !== 'sent').length;
  return (
    <TabScreen title={t('tabs.more')}>
      <ScrollBody>
        <Section title={t('more.yours')}>
          <RowGroup>
            <LinkRow
              icon="star"
              tone="gold"
              title={t('favourites.title')}
              subtitle={
                favourites.length > 0
                  ? t('more.savedCount', { count: favourites.length })
                  : t('more.favouritesHint')
              }
              onPress={() => navigate('Favourites')}
            />
            <LinkRow
              icon="pen"
              title={t('notes.title')}
              subtitle={notes.length > 0 ? t('more.noteCount', { count: notes.length }) : t('more.notesHint')}
              onPress={() => navigate('Notes')}
            />
          </RowGroup>
        </Section>
        <Section title={t('more.app')}>
          <RowGroup>
            <LinkRow
              icon="cog"
              tone="blue"
              title={t('settings.title')}
              subtitle={t('more.settingsHint')}
              onPress={() => navigate('Settings')}
            />
            <LinkRow
              icon="paper-plane"
              tone="violet"
              title={t('feedback.title')}
              subtitle={
                unsentCount > 0 ? t('more.unsentCount', { count: unsentCount }) : t('more.feedbackHint')
              }
              onPress={() => navigate('SendFeedback')}
            />
            <LinkRow
              icon="info"
              tone="secondary"
              title={t('about.title')}
              subtitle={t('more.aboutHint')}
              onPress={() => navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
