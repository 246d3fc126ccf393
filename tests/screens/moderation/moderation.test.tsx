import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ReportSheetHost } from '@/components/moderation/ReportSheetHost';
import { meQueryKey } from '@/queries/use-session-refresh';
import { AccountStatusScreen } from '@/screens/moderation/AccountStatusScreen';
import { ModerationCaseScreen } from '@/screens/moderation/ModerationCaseScreen';
import { ModerationNoticeScreen } from '@/screens/moderation/ModerationNoticeScreen';
import { ModerationQueueScreen } from '@/screens/moderation/ModerationQueueScreen';
import { RoleApplicationScreen } from '@/screens/moderation/RoleApplicationScreen';
import { SuspensionScreen } from '@/screens/moderation/SuspensionScreen';
import { openReportSheet } from '@/stores/report-sheet.store';
import { createDeferred } from '@tests/support/deferred';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildCaseDetail, buildModerationNotice } from '@tests/support/moderation-fixtures';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';

const notice = buildModerationNotice();
const detail = buildCaseDetail();

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

async function reportAndBlockOffline() {
  const { id, author } = buildPost();
  await renderScreen(<ReportSheetHost />);
  await setOnline(false);
  await act(async () => openReportSheet({ kind: 'post', id, author }));
  await pressButtons(/^Harassment/);
  await userEvent.press(screen.getByRole('switch', { name: `Also block @${author.handle}` }));
  await pressButtons('Send report');
  await screen.findByText(/when you’re back online/);
}

it('holds a block back until its report is accepted', async () => {
  const response = createDeferred<undefined>();
  const createReport = mockApi.post('/reports', () => response.promise);
  const blockUser = mockApi.put('/users/{id}/block', undefined);
  await reportAndBlockOffline();

  await setOnline(true);

  await waitFor(() => expect(createReport).toHaveBeenCalled());
  expect(blockUser).not.toHaveBeenCalled();
  response.resolve(undefined);
  await waitFor(() => expect(blockUser).toHaveBeenCalled());
});

it('still blocks when the reported post is gone', async () => {
  mockApi.post('/reports', createRefusal(404, { code: 'not_found' }));
  const blockUser = mockApi.put('/users/{id}/block', undefined);
  await reportAndBlockOffline();

  await setOnline(true);

  await waitFor(() => expect(blockUser).toHaveBeenCalled());
});

it('marks a notice that was taken back', async () => {
  mockApi.get('/me/moderation-notices', buildPage([{ ...notice, reversed: true }]));

  await renderScreen(<AccountStatusScreen />);

  expect(await screen.findByText('Taken back')).toBeOnTheScreen();
});

it('invalidates the cached role once a notice has loaded', async () => {
  const response = createDeferred<typeof notice>();
  mockApi.get('/me/moderation-notices/{id}', () => response.promise);
  await renderScreen(<ModerationNoticeScreen route={{ params: { noticeId: notice.id } }} />);
  const { queryClient } = getAccountServices();
  queryClient.setQueryData(meQueryKey, buildMe());

  response.resolve({ ...notice, kind: 'role_change', role: 'author' });

  await screen.findByText('You’re now an author');
  expect(queryClient.getQueryState(meQueryKey)?.isInvalidated).toBe(true);
});

it('keeps the text of a refused appeal', async () => {
  mockApi.get('/me/moderation-notices/{id}', notice);
  mockApi.put('/me/moderation-notices/{id}/appeal', createRefusal(409, { message: 'Too late.' }));
  await renderScreen(<ModerationNoticeScreen route={{ params: { noticeId: notice.id } }} />);
  await pressButtons('Appeal this decision');

  fireEvent.changeText(screen.getByLabelText('Why should we look again?'), 'It was a joke.');
  await pressButtons('Send appeal');

  expect(await screen.findByText('Too late.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('It was a joke.')).toBeOnTheScreen();
});

it('leads back to the app once a suspension has ended', async () => {
  mockApi.get('/me/suspension', createRefusal(404));

  await renderScreen(<SuspensionScreen />, { user: buildMe({ suspended: true }) });

  expect(await screen.findByRole('button', { name: 'Back to Sepal' })).toBeOnTheScreen();
});

it('shows the reasons of a case in the queue', async () => {
  mockApi.get('/staff/cases', buildPage([detail.case]));

  await renderScreen(<ModerationQueueScreen />);

  expect(await screen.findByText('Illegal sale')).toBeOnTheScreen();
});

it('asks for a reason before deciding a case', async () => {
  mockApi.get('/staff/cases/{id}', detail);
  await renderScreen(<ModerationCaseScreen route={{ params: { caseId: detail.case.id } }} />);

  await pressButtons('Decide', /^Remove/, 'Remove');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

it('addresses an application to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockApi.get('/operator', { name: 'Sepal', address: 'Berlin', email: 'team@example.com' });
  await renderScreen(<RoleApplicationScreen />, { user: buildMe({ handle: 'mira' }) });

  await pressButtons('Apply as a brand');

  expect(openUrl).toHaveBeenCalledWith(
    'mailto:team@example.com?subject=Brand%20application%20from%20%40mira',
  );
});
