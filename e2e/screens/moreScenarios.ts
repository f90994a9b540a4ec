import type { PhoneDriver } from '../support/PhoneDriver';
import { GRANTED, openFromMore, openLink, scrollToText, type Scenario } from './scenario';
import { SHIPPED_CONTENT } from '../support/fixtures';

const SAMPLE_TEXT = 'Visit at dawn, before the heat. الزيارة بعد الفجر';

async function typeNote(phone: PhoneDriver, eventId = 'first-revelation') {
  await openLink(phone, `event/${eventId}`);
  await phone.tapButton(phone.strings.notes.add);
  await phone.page.getByRole('textbox').fill(SAMPLE_TEXT);
}

async function saveNote(phone: PhoneDriver, eventId?: string) {
  await typeNote(phone, eventId);
  await phone.tapButton(phone.strings.notes.save);
  await phone.getButton(phone.strings.notes.edit).waitFor();
}

async function sendFeedback(phone: PhoneDriver, expectedState: 'sent' | 'failed' | 'queued') {
  await phone.page.getByRole('textbox').fill(SAMPLE_TEXT);
  await phone.page.getByRole('button', { name: phone.strings.feedback.send, exact: true }).click();
  await phone.page.getByText(phone.strings.feedback.states[expectedState], { exact: true }).waitFor();
}

async function starRecord(phone: PhoneDriver, path: string, screenButtonName: string) {
  await openLink(phone, path);
  await phone.getButton(screenButtonName).first().waitFor();
  await phone.getButton(phone.strings.favourites.add.replace('{{title}}', '')).first().click();
}

const openSettings = (phone: PhoneDriver, ...buttonNames: string[]) =>
  openFromMore(phone, phone.strings.settings.title, ...buttonNames);

export const MORE_SCENARIOS: Scenario[] = [
  {
    name: 'storage-error',
    launch: { isStorageFailing: true },
    isLaunchBlocked: true,
    open: (phone) => phone.getText(phone.strings.errors.storageTitle).waitFor(),
  },
  { name: 'more', open: (phone) => openFromMore(phone) },
  { name: 'favourites-empty', open: (phone) => openFromMore(phone, phone.strings.favourites.title) },
  {
    name: 'favourites',
    launch: GRANTED,
    async open(phone) {
      await starRecord(phone, 'event/cave-of-thawr', phone.strings.event.showOnMap);
      await starRecord(phone, 'mosque/masjid-al-haram', phone.strings.feedback.suggestCorrection);
      await openFromMore(phone, phone.strings.favourites.title);
    },
  },
  { name: 'notes-empty', open: (phone) => openFromMore(phone, phone.strings.notes.title) },
  {
    name: 'notes-with-orphan',
    async open(phone, server) {
      await saveNote(phone);
      await saveNote(phone, SHIPPED_CONTENT.events.at(-1)!.id);
      await server.setFaults({ content: 'newer' });
      await phone.relaunch();
      await openFromMore(phone, phone.strings.notes.title);
      await phone.getText(phone.strings.notes.orphaned).waitFor();
    },
  },
  {
    name: 'note-save-failed',
    async open(phone) {
      await typeNote(phone);
      await phone.updateDevice({ isStorageFailing: true });
      await phone.tapButton(phone.strings.notes.save);
    },
  },
  {
    name: 'note-unsaved-text',
    async open(phone) {
      await typeNote(phone);
      await phone.tapButton(phone.strings.common.back);
    },
  },
  {
    name: 'note-delete',
    async open(phone) {
      await saveNote(phone);
      await phone.tapButton(phone.strings.notes.edit);
      await phone.tapButton(phone.strings.notes.delete);
    },
  },
  {
    name: 'feedback-too-short',
    async open(phone) {
      await openLink(phone, 'mosque/jinn-mosque');
      await phone.tapButton(phone.strings.feedback.suggestCorrection);
      await phone.tapButton(phone.strings.feedback.send);
    },
  },
  {
    name: 'feedback-picker',
    open: (phone) => openFromMore(phone, phone.strings.feedback.title, phone.strings.feedback.linkRecord),
  },
  {
    name: 'feedback-messages',
    async open(phone, server) {
      await openFromMore(phone, phone.strings.feedback.title);
      await sendFeedback(phone, 'sent');
      await server.setFaults({ response: '400' });
      await sendFeedback(phone, 'failed');
      await phone.updateDevice({ isOnline: false });
      await sendFeedback(phone, 'queued');
      await scrollToText(phone, phone.strings.feedback.states.failed);
    },
  },
  { name: 'settings', isMain: true, open: (phone) => openSettings(phone) },
  { name: 'settings-language', open: (phone) => openSettings(phone, phone.strings.settings.language) },
  { name: 'settings-method', open: (phone) => openSettings(phone, phone.strings.settings.method) },
  { name: 'settings-clear-data', open: (phone) => openSettings(phone, phone.strings.settings.clearData) },
  { name: 'about', open: (phone) => openFromMore(phone, phone.strings.about.title) },
  {
    name: 'about-credits',
    async open(phone) {
      await openFromMore(phone, phone.strings.about.title);
      await scrollToText(phone, phone.strings.about.credits.places.text);
    },
  },
];
