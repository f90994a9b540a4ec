import { screen } from '@testing-library/react-native';
import type { ParseKeys } from 'i18next';
import { createBundledContent, createTestEvent, createTestMosque } from '../../dev/fakes/testContent';
import { KAABA_COORDINATES } from '../core/geo/coordinates';
import { LANGUAGES } from '../core/text/language';
import { createI18n } from '../presentation/i18n/i18n';
import {
  advanceTime,
  launchApp,
  pressButton,
  selectOption,
  selectTab,
  setUpAppTests,
  updateDevice,
} from './support/appDriver';
import { createTestPhone } from './support/testPhone';

// Fails each test below on a console error or warning.
setUpAppTests();

const SITE = { id: 'kaaba', name_en: 'The Kaaba', name_ar: 'الكعبة', illustration: 'kaaba' } as const;
const MOSQUE = createTestMosque('north', { lat: 21.4339, is_historic: true, event_ids: ['first'] });
const EVENT = createTestEvent('first', {
  site_id: SITE.id,
  location_certainty: 'known',
  caveat_en: 'The date is disputed.',
  sources: [{ collection: 'bukhari', reference: '3', search_phrase: 'غار حراء' }],
});
const JOURNEY = {
  id: 'call',
  title_en: 'The call',
  title_ar: 'الدعوة',
  summary_en: 'Two stops.',
  summary_ar: 'محطتان.',
  event_ids: ['first', 'second'],
};
const bundledContent = createBundledContent({
  version: 1,
  events: [EVENT, createTestEvent('second', { sort_order: 2 })],
  mosques: [MOSQUE],
  sites: [{ ...SITE, ...KAABA_COORDINATES, location_certainty: 'known', mosque_id: MOSQUE.id }],
  journeys: [JOURNEY],
});

describe.each(LANGUAGES)('in language "%s"', (language) => {
  const { t } = createI18n(language);
  const eventTitle = EVENT[`title_${language}`];
  const mosqueName = MOSQUE[`name_${language}`];
  const siteName = SITE[`name_${language}`];
  const journeyTitle = JOURNEY[`title_${language}`];
  const eventRow = new RegExp(`^${eventTitle}, `);

  async function openTab(tabKey: ParseKeys) {
    const phone = await createTestPhone({
      languageCode: language,
      isRightToLeft: language === 'ar',
      locationPermission: 'granted',
    });
    await launchApp(phone, { bundledContent });
    await selectTab(t(tabKey));
    return phone;
  }

  async function expectScreen(text: string) {
    // Lets delayed work, such as a spinner or a compass reading, log what it would.
    await advanceTime(500);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }

  async function visitScreen(buttonName: string | RegExp, expectedText: string) {
    await pressButton(buttonName);
    await expectScreen(expectedText);
  }

  const goBack = () => pressButton(t('common.back'));

  it('mounts Biography, an event, its map and its note editor', async () => {
    await openTab('tabs.biography');
    await visitScreen(eventRow, t('event.sources'));
    await visitScreen(t('event.showOnMap'), t('biography.mapTitle'));
    await goBack();
    await visitScreen(t('notes.add'), t('notes.yourNote'));
  });

  it('mounts the journeys and the places', async () => {
    await openTab('tabs.biography');
    await visitScreen(t('journeys.title'), JOURNEY[`summary_${language}`]);
    await visitScreen(journeyTitle, t('journeys.schematic'));
    await goBack();
    await goBack();
    await visitScreen(t('sites.title'), t('sites.inMakkah'));
    await visitScreen(siteName, t('sites.whatHappenedHere'));
  });

  it('mounts Mosques, a mosque and the compass that points to it', async () => {
    await openTab('tabs.mosques');
    await expectScreen(t('mosques.byDistance'));
    await visitScreen(mosqueName, t('mosques.relatedEvents'));
    await visitScreen(t('directions.pointTheWay'), t('directions.notARoute'));
  });

  it.each(['tabs.biography', 'tabs.mosques'] as const)('mounts the map of %s', async (tabKey) => {
    await openTab(tabKey);
    await selectOption(t('map.map'));

    expect(screen.getByRole('button', { name: t('map.myLocation') })).toBeOnTheScreen();
  });

  it('mounts Qibla', async () => {
    await openTab('tabs.qibla');
    await expectScreen(t('compass.accuracy.accurate'));
  });

  it('mounts Prayer, the timetable and the reminders', async () => {
    await openTab('tabs.prayer');
    await expectScreen(t('prayer.nextBadge'));
    await visitScreen(t('reminders.title'), t('reminders.remindMe'));
    await goBack();
    await visitScreen(t('timetable.title'), t('timetable.today'));
  });

  it('mounts More and the screens that it lists', async () => {
    await openTab('tabs.more');
    await visitScreen(t('favourites.title'), t('favourites.emptyTitle'));
    await goBack();
    await visitScreen(t('notes.title'), t('notes.emptyTitle'));
    await goBack();
    await visitScreen(t('feedback.title'), t('feedback.privacy'));
    await goBack();
    await visitScreen(t('about.title'), t('about.tagline'));
  });

  it('mounts Settings, the adjustments and the city picker', async () => {
    await openTab('tabs.more');
    await visitScreen(t('settings.title'), t('settings.clock24'));
    await visitScreen(t('adjustments.title'), t('adjustments.intro'));
    await goBack();
    await visitScreen(t('settings.location'), t('location.suggestedCities'));
  });

  it('mounts the screen for a link to an unknown id', async () => {
    const phone = await openTab('tabs.biography');
    await updateDevice(phone, { incomingUrl: 'makkahheritage://event/unknown' });
    await expectScreen(t('missing.event'));
  });
});
