import { getMe } from '@/stores/session.store';

import { buildChat, buildChatDetail, buildMessage, buildThread } from './chat-fixtures';
import { buildMedia, buildPage, buildUserSummary } from './fixtures';
import { buildJournalEntry, FakeJournalServer } from './journal';
import { buildArticle, buildRecipe, buildWork } from './knowledge-fixtures';
import { mockApi } from './mock-api';
import { buildCaseDetail, buildModerationNotice } from './moderation-fixtures';
import { buildNotification } from './notification-fixtures';
import { buildInvite, buildPerson, buildProduct, buildProfile } from './people-fixtures';
import { buildComment, buildPost } from './post-fixtures';
import { buildSpot } from './spot-fixtures';
import { buildRailEntry, buildStory } from './story-fixtures';

/** The only entry of the seeded journal. */
export const seededEntry = buildJournalEntry();

function seedPosts(): void {
  const post = buildPost({ media: [buildMedia(), buildMedia({ type: 'video', durationSec: 12 })] });
  mockApi.get('/feeds/{feed}', buildPage([post]));
  mockApi.get('/hashtags/{tag}/posts', buildPage([post]));
  mockApi.get('/users/{id}/posts', buildPage([post]));
  mockApi.get('/spots/{id}/posts', buildPage([post]));
  mockApi.get('/posts/{id}', ({ path }) =>
    path.id === 'own-post' ? { ...post, author: buildUserSummary({ id: getMe().id }) } : post,
  );
  mockApi.get('/posts/{id}/comments', buildPage([buildComment(post)]));
  mockApi.get('/posts/{id}/likes', buildPage([buildPerson()]));
  mockApi.get('/stories/{id}', buildStory());
  mockApi.get('/stories/rail', buildPage([buildRailEntry('jonas')]));
  mockApi.get('/stories/archive', buildPage([buildStory({ viewCount: 73 })]));
  mockApi.get('/users/{id}/stories', buildPage([buildStory()]));
  mockApi.get('/spots', buildPage([buildSpot()]));
  mockApi.get('/spots/{id}', buildSpot());
}

function seedPeople(): void {
  const people = buildPage([buildPerson('accepted')]);
  mockApi.get('/handles/{handle}', buildProfile());
  mockApi.get('/users/{id}/followers', people);
  mockApi.get('/me/buddies/{state}', people);
  mockApi.get('/me/blocks', people);
  mockApi.get('/suggestions', buildPage([{ person: buildPerson(), sharedInterests: [] }]));
  mockApi.put('/me/invite', buildInvite());
  mockApi.get('/invites/{code}', buildPerson());
  mockApi.get('/products/{id}', buildProduct());
  mockApi.get('/chats', buildPage([buildChat()]));
  mockApi.get('/chats/{id}', buildChatDetail({ type: 'group', name: 'Balcony club' }));
  mockApi.get('/chats/{id}/messages', buildThread([buildMessage(1)]));
  mockApi.get('/notifications', buildPage([buildNotification()]));
  mockApi.get('/me/notification-settings', { mutedTopics: [], showNames: false });
}

function seedKnowledge(): void {
  const article = buildArticle();
  const terpene = { id: 'limonene', name: 'Limonene', aromas: ['Lemon peel'], alsoFoundIn: [], notes: '' };
  const cannabinoid = { id: 'cbd', name: 'CBD', fullName: 'Cannabidiol', intoxicating: false, notes: '' };
  const question = {
    id: 'question',
    category: 'law' as const,
    text: 'How many plants?',
    options: ['3', '9'],
    xp: 5,
  };
  mockApi.get('/knowledge/hub', { featured: [article], latest: [article], alerts: [] });
  mockApi.get('/articles', buildPage([article]));
  mockApi.get('/articles/{id}', article);
  mockApi.get('/bookmarks', buildPage([]));
  mockApi.get('/recipes', buildPage([buildRecipe()]));
  mockApi.get('/recipes/{id}', buildRecipe());
  mockApi.get('/terpenes', buildPage([{ ...terpene, aromaSegment: 'citrus' as const }]));
  mockApi.get('/cannabinoids', buildPage([cannabinoid]));
  mockApi.get('/writing', buildPage([buildWork()]));
  mockApi.get('/quiz/daily', { question });
  mockApi.get('/quiz/categories', buildPage([{ category: 'law', questionCount: 12, solvedCount: 3 }]));
  mockApi.get('/quiz/categories/{category}/round', buildPage([question]));
  mockApi.get('/leaderboards/{period}', { items: [{ rank: 1, xp: 40, user: buildUserSummary() }], ownXp: 0 });
}

function seedModeration(): void {
  mockApi.get('/me/moderation-notices', buildPage([buildModerationNotice()]));
  mockApi.get('/me/moderation-notices/{id}', buildModerationNotice());
  mockApi.get('/me/suspension', buildModerationNotice());
  mockApi.get('/staff/cases', buildPage([buildCaseDetail().case]));
  mockApi.get('/staff/cases/{id}', buildCaseDetail());
  mockApi.get('/operator', { name: 'Sepal', address: 'Berlin', email: 'team@example.com' });
}

/** Answers the reads of every screen with the default fixtures, whichever id is requested. */
export function seedMockApi(): void {
  seedPosts();
  seedPeople();
  seedKnowledge();
  seedModeration();
  new FakeJournalServer([seededEntry]);
}
