import { act, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { FIRST_AID_GUIDES } from '@/constants/first-aid';
import type { Me } from '@/dtos';
import type { RootParamList } from '@/hooks/use-app-navigation';
import { navigationRef } from '@/navigation/navigation-ref';
import { rootStack } from '@/navigation/root-stack';
import { tabs } from '@/navigation/tabs';
import { startWorkDraft, updateWorkDraft } from '@/stores/work-draft.store';
import { CHAT_ID } from '@tests/support/chat-fixtures';
import { buildMe } from '@tests/support/fixtures';
import { INVITE_CODE } from '@tests/support/people-fixtures';
import { renderApp } from '@tests/support/render-app';
import { seededEntry, seedMockApi } from '@tests/support/seeded-api';

type RouteName = keyof RootParamList;

/** A route, a text that its screen shows once loaded, and its params. */
type RouteCase = { [Name in RouteName]: [Name, string, RootParamList[Name]?] }[RouteName];

const DRAFT_ID = 'draft-1';

const SIGNED_OUT_CASES: RouteCase[] = [
  ['Welcome', 'Create account'],
  ['SignUp', 'Join Sepal'],
  ['SignIn', 'Welcome back'],
  ['ProviderSignUp', 'One more thing', { login: { provider: 'apple', idToken: 'token', nonce: 'nonce' } }],
  ['AgeRefusal', 'Sepal is for adults'],
  ['ForgotPassword', 'Reset your password', { email: '' }],
  ['ResetPassword', 'Check your inbox', { email: 'mara@example.com' }],
  ['Legal', 'Who runs Sepal', { page: 'privacy' }],
  ['Contact', 'Write to us'],
  ['FirstAid', 'Call 112'],
  ['FirstAidGuide', 'Sources', { guideId: FIRST_AID_GUIDES[0].id }],
];

const MEMBER_CASES: RouteCase[] = [
  ['Tabs', 'Week five', { screen: 'Home' }],
  ['Tabs', 'Latest', { screen: 'Learn' }],
  ['Tabs', 'Sunset jetty', { screen: 'Map' }],
  ['Tabs', 'No messages yet', { screen: 'Chats' }],
  ['Tabs', '1,204', { screen: 'OwnProfile' }],

  ['Post', 'Looks healthy', { postId: 'post-1' }],
  ['PostLikers', 'Jonas Weber', { postId: 'post-1' }],
  ['PostViewer', '1 of 2', { postId: 'post-1', mediaIndex: 0 }],
  ['Hashtag', 'Week five', { tag: 'balcony' }],
  ['NewPost', 'Share post'],
  ['EditPost', 'Save changes', { postId: 'own-post' }],
  ['NewStory', 'Share a moment'],
  ['MemberStories', 'Jonas', { authorIds: ['jonas'], initialIndex: 0 }],
  ['Story', 'Jonas', { storyId: 'story-1' }],
  ['StoryArchive', '73'],
  ['Outbox', 'Nothing is waiting'],

  ['Chat', 'Text 1', { chatId: CHAT_ID }],
  ['ChatRequests', 'Jonas Weber'],
  ['NewChat', 'Jonas Weber'],
  ['NewGroup', 'Jonas Weber'],
  ['GroupDetails', 'Balcony club', { chatId: CHAT_ID }],
  ['AddGroupMembers', 'Jonas Weber', { chatId: CHAT_ID }],
  ['Notifications', 'Aylin'],

  ['Profile', 'Up early.', { handle: 'jonas' }],
  ['EditProfile', 'Add a cover'],
  ['FindPeople', 'Jonas Weber'],
  ['FindCreators', 'Jonas Weber'],
  ['Follows', 'Jonas Weber', { userId: 'user-1', displayName: 'Aylin', list: 'followers' }],
  ['Buddies', 'Jonas Weber'],
  ['BlockedMembers', 'Jonas Weber'],
  ['MyCode', 'Copy link'],
  ['Scanner', 'Point the camera at your friend’s code.'],
  ['PasteCode', 'Paste from clipboard'],
  ['Invitation', 'Send buddy request', { code: INVITE_CODE, source: 'qr' }],
  ['Product', 'Stone planter', { productId: 'product-1' }],
  ['NewProduct', 'Save product'],
  ['EditProduct', 'Save product', { productId: 'product-1' }],

  ['Spot', 'Sunset jetty', { spotId: 'spot-1' }],
  ['NewSpot', 'Use this position'],
  ['EditSpot', 'Save changes', { spotId: 'spot-1' }],

  ['Articles', 'A short summary.'],
  ['Article', 'Start with your nose.', { articleId: 'article-1' }],
  ['Myths', 'A short summary.'],
  ['VideoSeries', 'A short summary.'],
  ['AromaWheel', 'Lemon peel'],
  ['Cannabinoids', 'Cannabidiol'],
  ['KnowledgeSearch', 'What would you like to know?'],
  ['Saved', 'Nothing saved yet'],
  ['Recipes', 'Pesto'],
  ['Recipe', 'Basil', { recipeId: 'recipe-1' }],
  ['Cooking', 'Start timer', { recipeId: 'recipe-1' }],
  ['Quiz', '3 of 12 solved'],
  ['DailyQuestion', 'How many plants?'],
  ['QuizRound', 'How many plants?', { category: 'law' }],
  ['Leaderboard', '40 XP'],

  ['Journal', 'A quiet evening'],
  ['NewJournalEntry', 'Save entry'],
  ['EditJournalEntry', 'Save entry', { entryId: seededEntry.id }],
  ['WithdrawJournal', 'Export as CSV'],

  ['Settings', 'Sign out'],
  ['ChangeEmail', 'New email'],
  ['ChangePassword', 'Save password'],
  ['Privacy', 'Anonymous statistics'],
  ['TakeBreak', 'Start my break'],
  ['DownloadData', 'What’s inside'],
  ['DeleteAccount', 'Delete my account'],
  ['VerifyEmail', 'Send a new code'],
  ['NotificationSettings', 'On your lock screen'],
  ['AccountStatus', '15 June 2026'],
  ['ModerationNotice', 'Appeal this decision', { noticeId: 'notice-1' }],
  ['RoleApplication', 'Apply as an author'],
];

const AUTHOR_CASES: RouteCase[] = [
  ['MyWriting', 'Hops'],
  ['WorkEditor', 'Send for review', { draftId: DRAFT_ID }],
  ['WorkPreview', 'Untitled', { draftId: DRAFT_ID }],
];

const MODERATOR_CASES: RouteCase[] = [
  ['ModerationQueue', 'For sale'],
  ['ModerationCase', 'For sale', { caseId: 'case-1' }],
];

function assignUser(user: Me | null, routeCases: RouteCase[]) {
  return routeCases.map(([name, expectedText, params]) => {
    const screenName = name === 'Tabs' ? params?.screen : name;
    return { screenName, name, params, expectedText, user };
  });
}

const CASES = [
  ...assignUser(null, SIGNED_OUT_CASES),
  ...assignUser(buildMe({ onboardingStep: 'profile' }), [['Onboarding', 'Make it yours']]),
  ...assignUser(buildMe({ suspended: true }), [['Suspension', 'Appeal this decision']]),
  ...assignUser(buildMe(), MEMBER_CASES),
  ...assignUser(buildMe({ role: 'author' }), AUTHOR_CASES),
  ...assignUser(buildMe({ role: 'moderator' }), MODERATOR_CASES),
];

/** Lists the strings outside a Text, which a browser displays and React Native rejects. */
function listUnwrappedStrings() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && !/Text|TSpan/.test(type))
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string' && child !== ''));
}

beforeEach(() => {
  seedMockApi();
  // A finished tab transition sets state from a timer, outside any act() of the test.
  jest.spyOn(Animated, 'parallel').mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });
});

it('has a case for every route', () => {
  const routeTables = [tabs, ...Object.values(rootStack.config.groups).map((group) => group.screens)];
  const testedNames = new Set<unknown>(CASES.flatMap(({ name, screenName }) => [name, screenName]));

  const missingNames = routeTables.flatMap(Object.keys).filter((name) => !testedNames.has(name));

  expect(missingNames).toEqual([]);
});

// The shared setup fails any test that logs a warning or an error.
it.each(CASES)('renders $screenName', async ({ name, params, expectedText, user }) => {
  await renderApp({ user });

  await act(async () => {
    updateWorkDraft(startWorkDraft('recipe'), { id: DRAFT_ID });
    navigationRef.resetRoot({ routes: [{ name, params }] });
  });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(listUnwrappedStrings()).toEqual([]);
});
