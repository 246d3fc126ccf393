import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Article, SafetyAlert, Terpene } from '@/dtos';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { FirstAidGuideScreen } from '@/screens/first-aid/FirstAidGuideScreen';
import { FirstAidScreen } from '@/screens/first-aid/FirstAidScreen';
import { AromaWheelScreen } from '@/screens/learn/AromaWheelScreen';
import { ArticleScreen } from '@/screens/learn/ArticleScreen';
import { ArticlesScreen } from '@/screens/learn/ArticlesScreen';
import { CannabinoidsScreen } from '@/screens/learn/CannabinoidsScreen';
import { KnowledgeSearchScreen } from '@/screens/learn/KnowledgeSearchScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { MythsScreen } from '@/screens/learn/MythsScreen';
import { SavedScreen } from '@/screens/learn/SavedScreen';
import { VideoSeriesScreen } from '@/screens/learn/VideoSeriesScreen';
import { buildMedia, buildPage } from '@tests/support/fixtures';
import { buildArticle } from '@tests/support/knowledge-fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { pressButton, pressControl } from '@tests/support/user-actions';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const SOURCE = { title: 'City laboratory', url: 'https://example.org/report' };
const EPISODE = { number: 1, video: buildMedia({ type: 'video', durationSec: 46 }) };

function buildAlert(title: string, remainingDayCount: number): SafetyAlert {
  const expiresAt = addDays(new Date(), remainingDayCount).toISOString();
  return { id: title, title, body: '', region: 'Berlin', source: SOURCE, publishedAt: expiresAt, expiresAt };
}

function buildTerpene(name: string): Terpene {
  return { id: name, name, aromaSegment: 'citrus', aromas: [], alsoFoundIn: [], notes: '' };
}

function renderArticle(article: Article) {
  mockApi.get('/articles/{id}', article);
  return renderScreen(<ArticleScreen route={{ params: { articleId: article.id } }} />);
}

describe('hub', () => {
  it('leaves out a safety alert that has expired', async () => {
    mockApi.get('/knowledge/hub', {
      featured: [],
      latest: [],
      alerts: [buildAlert('Active', 1), buildAlert('Expired', -1)],
    });

    await renderScreen(<LearnScreen />);

    await screen.findByText('Active');
    expect(screen.queryByText('Expired')).toBeNull();
  });

  it('opens first aid while the hub has not loaded', async () => {
    const { onNavigate } = await renderScreen(<LearnScreen />);

    await pressButton('Someone feels unwell');

    expect(onNavigate).toHaveBeenCalledWith('FirstAid', undefined);
  });
});

describe('lists', () => {
  it('loads the section of the pressed chip', async () => {
    mockApi.get('/articles', ({ query }) => buildPage([buildArticle({ title: `About ${query?.section}` })]));
    await renderScreen(<ArticlesScreen route={{ params: undefined }} />);

    await userEvent.press(screen.getByRole('tab', { name: 'Law' }));

    expect(await screen.findByText('About law')).toBeOnTheScreen();
  });

  it('shows the verdict of a myth check', async () => {
    mockApi.get(
      '/articles',
      buildPage([buildArticle({ myth: { claim: '', verdict: 'mostly_untrue', reason: '' } })]),
    );

    await renderScreen(<MythsScreen />);

    expect(await screen.findByText('Mostly untrue')).toBeOnTheScreen();
  });

  it('shows the number and length of an episode', async () => {
    mockApi.get('/articles', buildPage([buildArticle({ episode: EPISODE })]));

    await renderScreen(<VideoSeriesScreen />);

    expect(await screen.findByText('Episode 1 · 0:46')).toBeOnTheScreen();
  });

  it('says so when a search has no match', async () => {
    mockApi.get('/knowledge/search', buildPage([]));
    await renderScreen(<KnowledgeSearchScreen />);

    await pressButton('Pesto');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('article', () => {
  it('opens a source in the in-app browser', async () => {
    jest.mocked(openBrowserAsync).mockReturnValue(new Promise(() => {}));
    await renderArticle(buildArticle({ sources: [SOURCE] }));

    await pressControl('link', /City laboratory/);

    expect(openBrowserAsync).toHaveBeenCalledWith(SOURCE.url);
  });

  it('says that an unpublished article is not available', async () => {
    mockApi.get('/articles/{id}', createRefusal(404));

    await renderScreen(<ArticleScreen route={{ params: { articleId: 'missing' } }} />);

    expect(await screen.findByText('This article isn’t available')).toBeOnTheScreen();
  });

  it('leads from an episode to the next one', async () => {
    const nextEpisode = buildArticle({ title: 'The law in numbers' });
    const { onNavigate } = await renderArticle(buildArticle({ episode: EPISODE, nextEpisode }));

    await pressButton(/The law in numbers/);

    expect(onNavigate).toHaveBeenCalledWith('Article', { articleId: nextEpisode.id });
  });
});

describe('bookmarks', () => {
  it('shows a bookmark made offline at once', async () => {
    await renderArticle(buildArticle());
    await screen.findByRole('heading', { name: 'Terpenes' });
    await setOnline(false);

    await pressButton('Bookmark');

    expect(await screen.findByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  it('stores the content of a bookmark beyond the first page', async () => {
    const article = buildArticle();
    const lastPage = buildPage([
      { kind: 'article' as const, id: article.id, createdAt: article.updatedAt, article },
    ]);
    mockApi.get('/bookmarks', ({ query }) => (query?.cursor ? lastPage : buildPage([], 'next')));

    await renderScreen(<SavedScreen />);

    await screen.findByText('Terpenes');
    expect(
      getAccountServices().queryClient.getQueryData(knowledgeKeys.detail('article', article.id)),
    ).toEqual(article);
  });
});

describe('diagrams', () => {
  it('lets a screen reader step from the first terpene back to the last', async () => {
    mockApi.get('/terpenes', buildPage(['Limonene', 'Pinene', 'Linalool'].map(buildTerpene)));
    await renderScreen(<AromaWheelScreen route={{ params: undefined }} />);

    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('heading', { name: 'Linalool' })).toBeOnTheScreen();
  });

  it('names how each cannabinoid forms in the list alternative', async () => {
    const fields = { fullName: '', intoxicating: false, notes: '' };
    const child = { ...fields, id: 'thc', name: 'THC', parentId: 'thca', conversion: 'heat' as const };
    mockApi.get('/cannabinoids', buildPage([{ ...fields, id: 'thca', name: 'THCA' }, child]));
    await renderScreen(<CannabinoidsScreen route={{ params: undefined }} />);

    await pressButton('Show as a list');

    expect(await screen.findByText('THCA → THC (heat)')).toBeOnTheScreen();
  });
});

describe('first aid', () => {
  it('dials the emergency number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderScreen(<FirstAidScreen />, { user: null });

    await pressButton('Call 112');

    expect(openUrl).toHaveBeenCalledWith('tel:112');
  });

  it('names the number when the device cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for scheme tel'));
    await renderScreen(<FirstAidGuideScreen route={{ params: { guideId: 'child' } }} />, { user: null });

    await pressButton(/^Berlin/);

    expect(await screen.findByText(/Dial 030 19240 on any phone/)).toBeOnTheScreen();
  });
});
