import { act, fireEvent, screen } from '@testing-library/react-native';

import { MyWritingScreen } from '@/screens/writing/MyWritingScreen';
import { WorkEditorScreen } from '@/screens/writing/WorkEditorScreen';
import { WorkPreviewScreen } from '@/screens/writing/WorkPreviewScreen';
import { editWorkDraft, startWorkDraft, useWorkDraftStore } from '@/stores/work-draft.store';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { buildWork } from '@tests/support/knowledge-fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { renderScreen } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

const user = buildMe({ role: 'author' });

function NewestDraft({ Screen }: { Screen: typeof WorkEditorScreen }) {
  const draftId = useWorkDraftStore(({ drafts }) => drafts.at(0)?.id ?? '');
  return <Screen route={{ params: { draftId } }} />;
}

async function renderDraft(Screen: typeof WorkEditorScreen, work = buildWork()) {
  await renderScreen(<NewestDraft Screen={Screen} />, { user });
  act(() => void startWorkDraft(work.kind, work));
}

describe('editor', () => {
  it('keeps the other errors of a refused submission when one field is corrected', async () => {
    const fields = { 'content.summary': 'This can’t be empty.', 'content.section': 'Choose a section.' };
    mockApi.put('/writing/{id}/submission', createRefusal(422, { code: 'invalid_input', fields }));
    await renderDraft(WorkEditorScreen);
    await pressButton('Send for review');
    await screen.findByText('Please check: summary, section.');

    fireEvent.changeText(screen.getByLabelText('Summary'), 'A walk past a hop garden.');

    expect(screen.getByText('Please check: section.')).toBeOnTheScreen();
  });

  it('loads the other version of a conflicting draft on request', async () => {
    mockApi.put('/writing/{id}', createRefusal(409, { code: 'version_conflict' }));
    mockApi.get('/writing/{id}', buildWork({ content: { title: 'From the tablet', summary: '', body: '' } }));
    await renderDraft(WorkEditorScreen);
    fireEvent.changeText(screen.getByLabelText('Title'), 'From the phone');
    await pressButton('Send for review');

    await pressButton('Choose');
    await pressButton('Load the other version');

    expect(await screen.findByDisplayValue('From the tablet')).toBeOnTheScreen();
  });

  it('moves a step together with its timer', async () => {
    const steps = [{ text: 'Blend.' }, { text: 'Toast.', timerSeconds: 180 }];
    await renderDraft(
      WorkEditorScreen,
      buildWork({ kind: 'recipe', content: { title: '', summary: '', body: '', steps } }),
    );

    await pressButton('Options for step 2');
    await pressButton('Move up');

    expect(screen.getByLabelText('Timer of step 1 in minutes')).toHaveDisplayValue('3');
  });

  it('previews a myth check with its verdict', async () => {
    const content = {
      title: 'It is harmless',
      summary: '',
      body: '',
      section: 'myth',
      verdict: 'untrue',
    } as const;

    await renderDraft(WorkPreviewScreen, buildWork({ content }));

    expect(screen.getByText('Not true')).toBeOnTheScreen();
  });
});

describe('my writing', () => {
  it('shows the editors’ note on a returned work', async () => {
    mockApi.get('/writing', buildPage([buildWork({ status: 'returned', editorNote: 'Add a source.' })]));

    await renderScreen(<MyWritingScreen />, { user });

    expect(await screen.findByText(/Add a source/)).toBeOnTheScreen();
  });

  it('lists an unsaved draft before the server has answered', async () => {
    await renderScreen(<MyWritingScreen />, { user });

    act(() => editWorkDraft(startWorkDraft('article'), { title: 'Written on the train' }));

    expect(screen.getByText('Written on the train')).toBeOnTheScreen();
  });

  it('withdraws a work from review', async () => {
    const work = buildWork({ status: 'review' });
    mockApi.get('/writing', buildPage([work]));
    mockApi.delete('/writing/{id}/submission', { ...work, status: 'draft' });
    await renderScreen(<MyWritingScreen />, { user });

    await pressButton('Options for Hops');
    await pressButton('Withdraw from review');

    expect(await screen.findByText('It’s a draft again.')).toBeOnTheScreen();
  });

  it('tells a member without the author role who can write', async () => {
    await renderScreen(<MyWritingScreen />);

    expect(screen.getByText('Writing is for authors')).toBeOnTheScreen();
  });
});
