import { suggestRegionalOptions } from '../regionalSuggestion';
import { UMM_AL_QURA } from './fixtures';

test.each([
  ['EG', 'Egyptian', 'standard'],
  ['US', 'ISNA', 'standard'],
  ['TR', 'MWL', 'standard'],
  ['PK', 'Karachi', 'hanafi'],
  ['UZ', 'UmmAlQura', 'hanafi'],
])('suggests for %s the method %s with the %s Asr', (countryCode, method, asr) => {
  expect(suggestRegionalOptions(countryCode, UMM_AL_QURA)).toEqual({ method, asr });
});

test('suggests nothing when the settings already match', () => {
  expect(suggestRegionalOptions('SA', UMM_AL_QURA)).toBeNull();
});

test('suggests nothing for an unlisted country', () => {
  expect(suggestRegionalOptions('AQ', UMM_AL_QURA)).toBeNull();
});

test("keeps a traveller's Hanafi Asr", () => {
  expect(suggestRegionalOptions('SA', { method: 'Karachi', asr: 'hanafi' })).toEqual({
    method: 'UmmAlQura',
    asr: 'hanafi',
  });
});
