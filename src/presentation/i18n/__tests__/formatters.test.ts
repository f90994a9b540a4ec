import { createTestLocalization } from '../../../__tests__/support/localization';
import { MINUTE_MS } from '../../../core/time/duration';

const english = createTestLocalization('en');
const arabic = createTestLocalization('ar');

describe('formatDistance', () => {
  const insertNoBreakSpace = (text: string) => text.replace(' ', '\u00a0');

  it.each([
    [0, '0 m', '٠ م'],
    [999.4, '999 m', '٩٩٩ م'],
    [999.6, '1.0 km', '١٫٠ كم'],
    [1268, '1.3 km', '١٫٣ كم'],
    [4_793_800, '4,793.8 km', '٤٧٩٣٫٨ كم'],
  ])('shows %d m as "%s"', (meters, englishText, arabicText) => {
    expect(english.formatDistance(meters)).toBe(insertNoBreakSpace(englishText));
    expect(arabic.formatDistance(meters)).toBe(insertNoBreakSpace(arabicText));
  });

  it.each([
    [160, '525 ft'],
    [161, '0.1 mi'],
    [10_000, '6.2 mi'],
  ])('shows %d m as "%s" when the unit is miles', (meters, expectedText) => {
    const { formatDistance } = createTestLocalization('en', { unit: 'mi' });

    expect(formatDistance(meters)).toBe(insertNoBreakSpace(expectedText));
  });
});

describe('formatLongDistance', () => {
  it.each([
    [99_400, '99.4\u00a0km'],
    [4_793_800, '4,794\u00a0km'],
  ])('shows %d m as "%s"', (meters, expectedText) => {
    expect(english.formatLongDistance(meters)).toBe(expectedText);
  });
});

describe('formatTime', () => {
  const formatInRiyadh = (localization: typeof english, time: string) =>
    localization.formatTime(new Date(`2027-02-08T${time}:00+03:00`), 'Asia/Riyadh');

  it.each([
    ['00:05', '12:05 am', '١٢:٠٥ ص'],
    ['11:59', '11:59 am', '١١:٥٩ ص'],
    ['12:00', '12:00 pm', '١٢:٠٠ م'],
    ['18:15', '6:15 pm', '٦:١٥ م'],
  ])('shows %s as "%s" on the 12-hour clock', (time, englishText, arabicText) => {
    expect(formatInRiyadh(english, time)).toBe(englishText);
    expect(formatInRiyadh(arabic, time)).toBe(arabicText);
  });

  it.each(['00:05', '05:40', '18:15'])('shows %s with two digits on the 24-hour clock', (time) => {
    expect(formatInRiyadh(createTestLocalization('en', { clock24: true }), time)).toBe(time);
  });

  it('uses the given zone and its daylight saving', () => {
    expect(english.formatTime(new Date('2027-07-01T11:30:00Z'), 'Europe/London')).toBe('12:30 pm');
  });
});

describe('dates', () => {
  it('shows a Gregorian date with its weekday', () => {
    expect(english.formatDate('2027-02-08', 'full')).toBe('Monday, 8 February 2027');
    expect(arabic.formatDate('2027-02-08', 'full')).toBe('الاثنين ٨ فبراير ٢٠٢٧');
  });

  it('shows the Umm al-Qura date', () => {
    expect(english.formatHijriDate('2027-02-08', 'date')).toBe('1 Ramadan 1448');
    expect(arabic.formatHijriDate('2027-02-08', 'date')).toBe('١ رمضان ١٤٤٨');
  });

  it('shows a Hijri month without the day', () => {
    expect(english.formatHijriDate('2027-02-08', 'month')).toBe('Ramadan 1448');
  });

  it('applies the Hijri offset across the start of a month', () => {
    const { formatHijriDate } = createTestLocalization('en', { hijri_offset: -1 });

    expect(formatHijriDate('2027-02-08', 'date')).toBe('30 Sha‘ban 1448');
  });
});

describe('formatDuration', () => {
  it.each([
    [1, '1 minute', 'دقيقة'],
    [45, '45 minutes', '٤٥ دقيقة'],
    [120, '2 hours', 'ساعتين'],
    [185, '3 hours and 5 minutes', '٣ ساعات و٥ دقائق'],
  ])('speaks %d minutes as "%s"', (minutes, englishText, arabicText) => {
    expect(english.formatDuration(minutes * MINUTE_MS)).toBe(englishText);
    expect(arabic.formatDuration(minutes * MINUTE_MS)).toBe(arabicText);
  });
});

describe('Arabic', () => {
  it.each([
    [0, 'لا أحداث'],
    [1, 'حدث واحد'],
    [2, 'حدثان'],
    [3, '٣ أحداث'],
    [11, '١١ حدثًا'],
    [100, '١٠٠ حدث'],
    [103, '١٠٣ أحداث'],
  ])('selects the plural form for a count of %d', (count, expectedText) => {
    expect(arabic.t('common.eventCount', { count })).toBe(expectedText);
  });

  it('joins phrases with a comma and omits absent ones', () => {
    expect(arabic.joinPhrases('مكة', null, '', false, 'أجياد')).toBe('مكة، أجياد');
  });
});

it('does not escape interpolated text', () => {
  expect(english.t('favourites.add', { title: "Ta'if & Nakhla" })).toBe("Add to favourites: Ta'if & Nakhla");
});
