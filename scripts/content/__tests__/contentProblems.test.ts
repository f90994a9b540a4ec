import { stringify } from 'yaml';
import { buildContent, formatProblem } from '../buildContent';
import { createContentDirectory, createEventYaml, createMosquesCsv, createSitesCsv } from './contentFixture';

const listProblems = (files) => buildContent(createContentDirectory(files)).problems.map(formatProblem);
const replaceEvent = (overrides) => ({ 'events/call.yaml': createEventYaml(overrides) });
const replaceMosques = (...rows) => ({ 'mosques.csv': createMosquesCsv(...rows) });
const replaceSites = (...rows) => ({ 'sites.csv': createSitesCsv(...rows) });
const addJourney = (event_ids) => ({
  'journeys.yaml': stringify([{ id: 'walk', title_en: 'Walk', title_ar: 'رحلة', summary_en: 'A walk.', summary_ar: 'رحلة.', event_ids }]),
});

test.each([
  ['an unknown key', replaceEvent({ titel: 'x' }), 'events/call.yaml, line 19, titel: is not a known field'],
  ['a missing key', replaceEvent({ title_ar: undefined }), 'events/call.yaml, title_ar: is missing or empty'],
  ['an unknown category', replaceEvent({ category: 'war' }), 'line 2, category: is "war", but must be one of: battle'],
  ['English in an Arabic field', replaceEvent({ title_ar: 'Call' }), 'line 6, title_ar: must be written in Arabic'],
  ['a caveat in one language', replaceEvent({ caveat_en: 'Undated.' }), 'caveat_ar: is missing. Fill in both'],
  ['an event without sources', replaceEvent({ sources: [] }), 'sources: must list at least 1'],
  ['a Tirmidhi hadith without a grade', replaceEvent({ sources: [{ collection: 'tirmidhi', reference: '1', search_phrase: 'نص' }] }), 'sources > item 1 > grade: is missing'],
  ['a verse past the end of its surah', replaceEvent({ verses: [{ surah: 1, ayah: 8, relation: 'related', meaning_en: 'x' }] }), 'ayah: is 8, but surah 1 has 7 verses'],
  ['an unquoted colon', { 'events/call.yaml': 'era: conquest\ntitle_en: A: b' }, 'line 2: cannot be read'],
  ['an unquoted asterisk', { 'events/call.yaml': 'era: conquest\ntitle_en: *A' }, 'line 2: cannot be read'],
  ['a repeated key', { 'events/call.yaml': 'era: conquest\nera: conquest' }, 'line 2: this field is written twice'],
  ['a wrong file extension', { 'events/next.yml': '' }, "events/next.yml: the file's name must be"],
  ['a directory without events', { 'events/call.yaml': null }, 'events: there are no event files'],
  ['a missing file', { 'sites.csv': null }, 'sites.csv: there is no file at'],
  ['an invalid date', { 'version.json': '{"version": 1, "updated_at": "today"}' }, 'updated_at: must be a date'],
  ['a repeated sort_order', { 'events/next.yaml': createEventYaml() }, 'events/next.yaml, line 1, sort_order: "10" is already used in events/call.yaml, line 1'],
  ['a repeated mosque id', replaceMosques({}, {}), 'row 3, id: "nur-mosque" is already used in mosques.csv, row 2'],
  ['a repeated site id', replaceSites({}, {}), 'sites.csv, row 3, id: "safa" is already used'],
  ['a link to a missing site', replaceEvent({ site: 'marwa' }), 'line 4, site: "marwa" is not the id of a site'],
  ['a link to a missing mosque', replaceSites({ mosque_id: 'gone' }), 'row 2, mosque_id: "gone" is not the id of a mosque'],
  ['a link to a missing event', replaceMosques({ event_ids: 'call|gone' }), 'row 2, event_ids: "gone" is not the id of an event'],
  ['a missing journey stop', addJourney(['call', 'gone']), 'journeys.yaml, line 8, item 1 > event_ids > item 2: "gone" is not'],
  ['a repeated journey stop', addJourney(['call', 'call']), '"call" is listed twice'],
  ['an empty mosque table', replaceMosques(), 'mosques.csv: has no mosques'],
  ['swapped mosque coordinates', replaceMosques({ lat: '39.82', lng: '21.43' }), 'row 2, lat: latitude and longitude are swapped'],
  ['swapped site coordinates', replaceSites({ lat: '39.61', lng: '24.47' }), 'row 2, lat: latitude and longitude are swapped'],
  ['a distant mosque', replaceMosques({ lat: '2.14' }), 'is more than 100 km from the Kaaba'],
  ['a coordinate that is not a number', replaceMosques({ lat: '21.433.900' }), 'lat: is "21.433.900", but must be a number'],
  ['a trailhead without a note', replaceSites({ trailhead_lat: '21.4', trailhead_lng: '39.8' }), 'access_en: is missing'],
  ['a formula', replaceMosques({ name_en: '=SUM(A1)' }), 'name_en: must not start with ='],
  ['a control character', replaceMosques({ name_en: 'Nur\0' }), 'name_en: contains an invisible control character'],
  ['a legacy encoding', { 'mosques.csv': Buffer.from([0xe3, 0xd3, 0xcc, 0xcf]) }, 'is not saved in the UTF-8 encoding'],
  ['Arabic saved as question marks', replaceMosques({ name_ar: '???? ?????' }), 'name_ar: was damaged by a wrong encoding'],
  ['Arabic decoded as Windows-1256', replaceMosques({ name_ar: 'ظ…ط³ط¬ط¯' }), 'name_ar: was damaged by a wrong encoding'],
  ['an unknown column', { 'mosques.csv': `remarks,${createMosquesCsv()}` }, 'remarks: is not a known column'],
  ['a missing column', { 'mosques.csv': createMosquesCsv().replace('osm_id,', '') }, 'osm_id: this column is missing'],
])('reports %s', (_title, files, expected) => {
  expect(listProblems(files)).toEqual([expect.stringContaining(expected)]);
});

test('reports the problems of several files in one run', () => {
  expect(listProblems({ ...replaceEvent({ era: 'x' }), ...replaceMosques({ name_ar: '' }) })).toHaveLength(2);
});

test('prints no terminal escape from a file', () => {
  expect(listProblems(replaceEvent({ era: '\u001b[2J' }))[0]).not.toContain('\u001b');
});
