import { SHIPPED_CONTENT } from '../support/fixtures';
import type { PhoneDriver } from '../support/PhoneDriver';
import { GRANTED, openLink, scrollToText, type Scenario } from './scenario';

const LONGEST_EVENT = SHIPPED_CONTENT.events.reduce((longest, event) =>
  (event.title_en + event.place_name).length > (longest.title_en + longest.place_name).length
    ? event
    : longest,
);

async function openEvent(phone: PhoneDriver, eventId = 'first-revelation') {
  await openLink(phone, `event/${eventId}`);
  await phone.getButton(phone.strings.feedback.suggestCorrection).waitFor();
}

async function search(phone: PhoneDriver, query: string) {
  await phone.page.getByRole('searchbox').fill(query);
  await phone.page
    .getByRole('radiogroup', { name: phone.strings.search.segmentLabel, exact: true })
    .waitFor();
}

async function openJourney(phone: PhoneDriver) {
  await phone.tapButton(phone.strings.journeys.title);
  await phone.tapButton(/Farewell Pilgrimage|حجة الوداع/);
}

async function openEventAt(phone: PhoneDriver, text: string, eventId?: string) {
  await openEvent(phone, eventId);
  await scrollToText(phone, text);
}

export const BIOGRAPHY_SCENARIOS: Scenario[] = [
  { name: 'biography-list', isMain: true },
  { name: 'biography-nearby', launch: { ...GRANTED, settings: { last_read_event_id: 'first-revelation' } } },
  {
    name: 'biography-empty-filter',
    launch: { bundledContent: 'test' },
    open: (phone) => phone.chooseOption(phone.strings.categories.battle),
  },
  {
    name: 'biography-map',
    isMain: true,
    launch: GRANTED,
    open: (phone) => phone.chooseOption(phone.strings.map.map),
  },
  {
    name: 'biography-map-offline',
    launch: { isOnline: false },
    open: (phone) => phone.chooseOption(phone.strings.map.map),
  },
  {
    name: 'biography-cluster-sheet',
    launch: { bundledContent: 'test' },
    async open(phone) {
      await phone.chooseOption(phone.strings.map.map);
      await phone.tapButton(/^(Group of|مجموعة من)/);
    },
  },
  {
    name: 'search-results',
    open: (phone) => search(phone, phone.strings.tabs.more === 'More' ? 'jinn' : 'الجن'),
  },
  { name: 'search-too-short', open: (phone) => search(phone, 'j') },
  { name: 'search-no-matches', open: (phone) => search(phone, 'zzzz') },
  {
    name: 'search-map',
    async open(phone) {
      await search(phone, 'mina');
      await phone.chooseOption(phone.strings.map.map);
    },
  },
  { name: 'event', isMain: true, launch: GRANTED, open: (phone) => openEvent(phone) },
  { name: 'event-longest-title', open: (phone) => openEvent(phone, LONGEST_EVENT.id) },
  { name: 'event-verses', open: (phone) => openEventAt(phone, phone.strings.event.verses) },
  {
    name: 'event-location',
    launch: GRANTED,
    open: (phone) => openEventAt(phone, phone.strings.certainty.known.description),
  },
  {
    name: 'event-unknown-site-offline',
    launch: { isOnline: false },
    open: (phone) => openEventAt(phone, phone.strings.certainty.unknown.description, 'first-believers'),
  },
  {
    name: 'event-sources',
    async open(phone) {
      await openEvent(phone);
      await phone.page.getByRole('button', { expanded: false }).first().click();
      await scrollToText(phone, phone.strings.sources.searchPhrase);
    },
  },
  {
    name: 'event-text-size',
    launch: { settings: { reading_size_percent: 160 } },
    async open(phone) {
      await openEvent(phone);
      await phone.tapButton(phone.strings.event.textSize);
    },
  },
  {
    name: 'event-on-map',
    async open(phone) {
      await openEvent(phone);
      await phone.tapButton(phone.strings.event.showOnMap);
    },
  },
  {
    name: 'event-load-failed',
    async open(phone) {
      await phone.updateDevice({ isStorageFailing: true });
      await openLink(phone, 'event/battle-of-badr');
      await phone.getText(phone.strings.event.loadFailed).waitFor();
    },
  },
  { name: 'event-not-found', open: (phone) => openLink(phone, 'event/no-such-event') },
  { name: 'journeys', isMain: true, open: (phone) => phone.tapButton(phone.strings.journeys.title) },
  {
    name: 'journey',
    isMain: true,
    async open(phone) {
      await openJourney(phone);
      for (let step = 0; step < 3; step++) await phone.tapButton(phone.strings.journeys.nextStop);
    },
  },
  { name: 'journey-offline', launch: { isOnline: false }, open: openJourney },
  { name: 'sites', launch: GRANTED, open: (phone) => phone.tapButton(phone.strings.sites.title) },
  {
    name: 'site',
    launch: GRANTED,
    async open(phone) {
      await openEvent(phone, 'rebuilding-the-kaaba');
      await phone.tapButton(phone.strings.sites.whatHappenedHere);
    },
  },
  {
    name: 'point-the-way',
    launch: GRANTED,
    async open(phone) {
      await openEvent(phone);
      await phone.tapButton(phone.strings.directions.pointTheWay);
      await phone.getText(phone.strings.compass.accuracy.accurate).waitFor();
    },
  },
];
