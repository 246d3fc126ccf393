import { saveWorkDraft } from '@/services/work-draft.service';
import { editWorkDraft, getWorkDraft, startWorkDraft } from '@/stores/work-draft.store';
import type { WorkForm } from '@/utils/writing/work-form';
import { buildWork } from '@tests/support/knowledge-fixtures';
import { createNetworkFailure, mockApi } from '@tests/support/mock-api';
import { signInTestUser } from '@tests/support/session';

function startEditedDraft(changes: Partial<WorkForm>): string {
  const draftId = startWorkDraft('recipe', buildWork({ kind: 'recipe' }));
  editWorkDraft(draftId, changes);
  return draftId;
}

beforeEach(() => signInTestUser());

it('keeps a draft unsaved if it was edited during the request', async () => {
  const draftId = startEditedDraft({ title: 'Pes' });
  mockApi.put('/writing/{id}', () => {
    editWorkDraft(draftId, { title: 'Pesto' });
    return buildWork();
  });

  await saveWorkDraft(draftId);

  expect(getWorkDraft(draftId)).toMatchObject({ isDirty: true, form: { title: 'Pesto' } });
});

it('repeats a creation whose response was lost with the same clientId', async () => {
  const draftId = startWorkDraft('article');
  editWorkDraft(draftId, { title: 'Hops' });
  const createWork = mockApi.post('/writing', createNetworkFailure());

  await Promise.allSettled([saveWorkDraft(draftId), saveWorkDraft(draftId)]);

  expect(createWork.mock.calls.map(([{ body }]) => body.clientId)).toEqual([draftId, draftId]);
});

it('keeps an unsaved draft when another one is started', () => {
  const draftId = startEditedDraft({ title: 'Pesto' });

  startWorkDraft('article');

  expect(getWorkDraft(draftId)?.form.title).toBe('Pesto');
});

it('reads a timer typed with a decimal comma', async () => {
  const saveWork = mockApi.put('/writing/{id}', buildWork());

  await saveWorkDraft(startEditedDraft({ steps: [{ text: 'Stir.', timerMinutes: ' 1,5 ' }] }));

  expect(saveWork.mock.calls[0][0].body.content.steps).toEqual([{ text: 'Stir.', timerSeconds: 90 }]);
});

it.each(['0', '101', '2.5', 'two'])('refuses "%s" servings beside the field', async (servings) => {
  const draftId = startEditedDraft({ servings });

  await expect(saveWorkDraft(draftId)).rejects.toThrow();

  expect(getWorkDraft(draftId)?.fieldErrors).toEqual({
    'content.servings': 'Use a whole number from 1 to 100.',
  });
});
