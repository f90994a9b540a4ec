import { feedbackInputSchema, feedbackRequestSchema, getFeedbackTarget } from '../feedbackSchema';

const REQUEST = {
  category: 'correction',
  target_type: 'event',
  target_id: 'hira',
  text: 'The date is wrong.',
  client_id: 'abc',
};

test.each([
  [9, false],
  [10, true],
  [2000, true],
  [2001, false],
])('the form and the server agree on a padded text of %d emoji: valid is %s', (count, expected) => {
  const request = { ...REQUEST, text: `  ${'🕋'.repeat(count)}\n` };
  expect(feedbackInputSchema.safeParse(request).success).toBe(expected);
  expect(feedbackRequestSchema.safeParse(request).success).toBe(expected);
});

test('defaults to no linked record', () => {
  const { category, text, client_id } = REQUEST;
  expect(feedbackRequestSchema.parse({ category, text, client_id })).toMatchObject({
    target_type: null,
    target_id: null,
  });
});

test.each([
  [{ category: 'praise' }, 'category'],
  [{ target_type: 'site' }, 'target_type'],
  [{ target_type: null }, 'target_id'],
  [{ target_id: null }, 'target_id'],
  [{ client_id: ' ' }, 'client_id'],
])('refuses %j and names the field %s', (overrides, field) => {
  const { error } = feedbackRequestSchema.safeParse({ ...REQUEST, ...overrides });
  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('reads the linked record', () => {
  expect(getFeedbackTarget(REQUEST)).toEqual({ target_type: 'event', target_id: 'hira' });
});

test.each([{}, { target_type: 'event', target_id: null }])('reads no linked record from %j', (input) => {
  expect(getFeedbackTarget(input)).toBeNull();
});
