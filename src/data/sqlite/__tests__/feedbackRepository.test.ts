import { UNTRIED_STATUS } from '../../../core/feedback/feedbackDraft';
import { createTestDevice, FEEDBACK_INPUT, START_TIME } from '../../__tests__/testDevice';

test('queues a new draft with a 128-bit client_id', async () => {
  const { feedback } = await createTestDevice();
  await feedback.addDraft(FEEDBACK_INPUT);
  expect(await feedback.listDrafts()).toEqual([
    {
      id: 1,
      ...FEEDBACK_INPUT,
      ...UNTRIED_STATUS,
      client_id: expect.stringMatching(/^[0-9a-f]{32}$/),
      created_at: START_TIME,
    },
  ]);
});

test('gives identical drafts different client ids', async () => {
  const { feedback } = await createTestDevice();
  await feedback.addDraft(FEEDBACK_INPUT);
  await feedback.addDraft(FEEDBACK_INPUT);
  const [newerDraft, olderDraft] = await feedback.listDrafts();
  expect(newerDraft.client_id).not.toBe(olderDraft.client_id);
});

test('requeues only the drafts in sending, and keeps their attempts', async () => {
  const { feedback } = await createTestDevice();
  for (const [index, state] of ['sending', 'sent', 'failed'].entries()) {
    await feedback.addDraft(FEEDBACK_INPUT);
    await feedback.updateStatus(index + 1, { state, attempts: 2, next_attempt_at: null });
  }
  await feedback.requeueInterruptedDrafts();
  expect(await feedback.listDrafts()).toMatchObject([
    { state: 'failed' },
    { state: 'sent' },
    { state: 'queued', attempts: 2 },
  ]);
});

test("does not apply a deleted draft's late status to a new draft", async () => {
  const { feedback, deleteUserData } = await createTestDevice();
  await feedback.addDraft(FEEDBACK_INPUT);
  const [deletedDraft] = await feedback.listDrafts();
  await deleteUserData();
  await feedback.addDraft(FEEDBACK_INPUT);
  await feedback.updateStatus(deletedDraft.id, { state: 'sent', attempts: 1, next_attempt_at: null });
  expect(await feedback.listDrafts()).toMatchObject([UNTRIED_STATUS]);
});
