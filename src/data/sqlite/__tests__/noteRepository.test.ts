import { TEST_CONTENT } from '../../../../dev/fakes/testContent';
import { MINUTE_MS } from '../../../core/time/duration';
import { createNoteSubject, createTestDevice, START_TIME } from '../../__tests__/testDevice';

const [FIRST_SUBJECT, SECOND_SUBJECT] = TEST_CONTENT.events.map(createNoteSubject);

test('keeps one note per event, with the time of its creation and of its last edit', async () => {
  const { notes, advanceClock } = await createTestDevice();
  await notes.saveNote(FIRST_SUBJECT, 'visit at dawn');
  advanceClock(MINUTE_MS);
  await notes.saveNote(FIRST_SUBJECT, 'visit at dusk');
  expect(await notes.listNotes()).toEqual([
    {
      id: 1,
      ...FIRST_SUBJECT,
      text: 'visit at dusk',
      created_at: START_TIME,
      updated_at: '2027-01-10T12:01:00.000Z',
    },
  ]);
});

test('lists the most recently edited note first', async () => {
  const { notes, advanceClock } = await createTestDevice();
  await notes.saveNote(FIRST_SUBJECT, 'first');
  await notes.saveNote(SECOND_SUBJECT, 'second');
  advanceClock(MINUTE_MS);
  await notes.saveNote(FIRST_SUBJECT, 'edited');
  expect(await notes.listNotes()).toMatchObject([{ text: 'edited' }, { text: 'second' }]);
});

test("deletes only the given event's note", async () => {
  const { notes } = await createTestDevice();
  await notes.saveNote(FIRST_SUBJECT, 'first');
  await notes.saveNote(SECOND_SUBJECT, 'second');
  await notes.deleteNote(FIRST_SUBJECT.event_id);
  expect(await notes.listNotes()).toMatchObject([{ text: 'second' }]);
});

test.each(["'); DROP TABLE notes; --", '007', 'زيارة الفجر 🕋\n\n100% "?"'])(
  'stores %j as text',
  async (text) => {
    const { notes, openRepositories } = await createTestDevice();
    await notes.saveNote(FIRST_SUBJECT, text);
    expect(await openRepositories().notes.listNotes()).toMatchObject([{ text }]);
  },
);
