import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { getAdapters, setAdapters } from '@/adapters';
import type { MapViewProps } from '@/adapters/map';
import { EditPostForm } from '@/components/composer/EditPostForm';
import { PostHeader } from '@/components/post/PostHeader';
import type { Spot } from '@/dtos';
import { spotKeys } from '@/queries/spot/spot-keys';
import { NewPostScreen } from '@/screens/composer/NewPostScreen';
import { EditSpotScreen } from '@/screens/spot/EditSpotScreen';
import { MapScreen } from '@/screens/spot/MapScreen';
import { NewSpotScreen } from '@/screens/spot/NewSpotScreen';
import { SpotScreen } from '@/screens/spot/SpotScreen';
import { updateMapState } from '@/stores/map.store';
import { getPostDraft, updatePostDraft } from '@/stores/post-draft.store';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { createNetworkFailure, createRefusal, mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { buildSpot } from '@tests/support/spot-fixtures';
import { pressButton, pressControl } from '@tests/support/user-actions';

const POSITION = { lat: 52.5, lon: 13.4 };

function mockSpotRoute(spot: Spot) {
  mockApi.get('/spots/{id}', spot);
  return { params: { spotId: spot.id } };
}

function MarkersOnlyMap({ markers = [] }: MapViewProps) {
  return markers.map(({ key, element }) => <View key={key}>{element}</View>);
}

async function renderMapWithCluster() {
  const bounds = { south: 52.5, north: 52.5, west: 13.4, east: 13.4 };
  mockApi.get('/map/markers', { pins: [], clusters: [{ ...POSITION, spotCount: 2, bounds }] });
  setAdapters({ ...getAdapters(), MapView: MarkersOnlyMap });
  await renderScreen(<MapScreen />);
  await screen.findByRole('button', { name: 'Show 2 places' });
}

describe('the Map tab', () => {
  it('lists spots in a build without a map', async () => {
    mockApi.get('/spots', buildPage([buildSpot()]));

    await renderScreen(<MapScreen />);

    expect(await screen.findByText('Sunset jetty')).toBeOnTheScreen();
  });

  it('does not ask for the location on opening', async () => {
    await renderScreen(<MapScreen />);

    expect(getAdapters().location.requestPosition).not.toHaveBeenCalled();
  });

  it('sends only a rounded position to the server', async () => {
    const listSpots = mockApi.get('/spots', buildPage([buildSpot()]));
    jest.mocked(getAdapters().location.requestPosition).mockResolvedValue({ lat: 52.51234, lon: 13.40789 });
    await renderScreen(<MapScreen />);

    await pressButton('Use my location');
    await screen.findByText('1.5 km');

    expect(listSpots.mock.lastCall?.[0].query).toMatchObject({ lat: 52.51, lon: 13.41 });
  });

  it('lists the spots of a cluster that zooming does not split', async () => {
    mockApi.get('/spots', buildPage([buildSpot()]));
    await renderMapWithCluster();

    await pressButton('Show 2 places');
    await pressButton('Show 2 places');

    expect(await screen.findByText('Sunset jetty')).toBeOnTheScreen();
  });

  it('keeps its markers when it is moved offline', async () => {
    await renderMapWithCluster();
    await setOnline(false);
    mockApi.get('/map/markers', createNetworkFailure());

    await act(async () => updateMapState({ camera: { center: POSITION, zoom: 9 } }));
    await waitFor(() =>
      expect(getAccountServices().queryClient.isFetching({ queryKey: spotKeys.markerSets })).toBe(0),
    );

    expect(screen.getByRole('button', { name: 'Show 2 places' })).toBeOnTheScreen();
  });
});

describe('the spot form', () => {
  it('adds a spot for buddies at typed coordinates', async () => {
    const createSpot = mockApi.post('/spots', buildSpot());
    await renderScreen(<NewSpotScreen route={{ params: undefined }} />);

    await userEvent.paste(screen.getByLabelText('Coordinates'), '52,5; 13,4');
    await pressButton('Use this position');
    await userEvent.paste(screen.getByLabelText('Name'), 'Jetty');
    await pressButton('Add spot');

    expect(createSpot.mock.lastCall?.[0].body).toMatchObject({
      ...POSITION,
      name: 'Jetty',
      visibility: 'buddies',
    });
  });

  it('adds a public shop by default for a brand', async () => {
    const createSpot = mockApi.post('/spots', buildSpot());
    await renderScreen(<NewSpotScreen route={{ params: POSITION }} />, { user: buildMe({ role: 'brand' }) });

    await userEvent.paste(screen.getByLabelText('Name'), 'Glasswerk');
    await pressButton('Add spot');
    await pressButton('Make public');

    expect(createSpot.mock.lastCall?.[0].body).toMatchObject({ type: 'shop', visibility: 'public' });
  });

  it('applies changes made after an attempt that timed out but was stored', async () => {
    mockApi
      .post('/spots', buildSpot({ name: 'First' }))
      .mockResolvedValueOnce(createNetworkFailure('timeout'));
    const updateSpot = mockApi.patch('/spots/{id}', buildSpot());
    await renderScreen(<NewSpotScreen route={{ params: POSITION }} />);

    for (const name of ['First', 'Second']) {
      await userEvent.paste(screen.getByLabelText('Name'), name);
      await pressButton('Add spot');
    }

    expect(updateSpot.mock.lastCall?.[0].body.name).toBe('Second');
  });

  it('asks for a missing name beside its field', async () => {
    await renderScreen(<NewSpotScreen route={{ params: POSITION }} />);

    await pressButton('Add spot');

    expect(await screen.findByText('Give your spot a name.')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 0],
    ['Make public', 1],
  ])('answers "%s" to going public with %d requests', async (answer, expectedCount) => {
    const updateSpot = mockApi.patch('/spots/{id}', buildSpot());
    await renderScreen(<EditSpotScreen route={mockSpotRoute(buildSpot())} />);

    await pressControl('radio', /Public/);
    await pressButton('Save changes');
    await pressButton(answer);

    expect(updateSpot).toHaveBeenCalledTimes(expectedCount);
  });

  it('is replaced by the page for a spot of another member', async () => {
    await renderScreen(<EditSpotScreen route={mockSpotRoute(buildSpot({ isOwn: false }))} />);

    expect(await screen.findByRole('button', { name: 'Post here' })).toBeOnTheScreen();
  });
});

describe('the spot page', () => {
  it('says so when the spot is not available', async () => {
    mockApi.get('/spots/{id}', createRefusal(404));

    await renderScreen(<SpotScreen route={{ params: { spotId: 'gone' } }} />);

    expect(await screen.findByText('This spot isn’t available')).toBeOnTheScreen();
  });

  it('offers no editing of another member’s spot', async () => {
    await renderScreen(<SpotScreen route={mockSpotRoute(buildSpot({ isOwn: false }))} />);

    await pressButton('Spot options');
    await screen.findByText('Copy coordinates');

    expect(screen.queryByText('Edit spot')).toBeNull();
  });

  it('deletes an own spot after asking', async () => {
    const deleteSpot = mockApi.delete('/spots/{id}', undefined);
    await renderScreen(<SpotScreen route={mockSpotRoute(buildSpot())} />);

    await pressButton('Spot options');
    await pressButton('Delete spot');
    await pressButton('Delete');

    expect(deleteSpot).toHaveBeenCalledTimes(1);
  });
});

describe('the spot of a post', () => {
  it('reads "not available" for a reader who may not see it', async () => {
    await renderScreen(<PostHeader post={buildPost({ spotUnavailable: true })} />);

    expect(screen.getByText(/Spot not available/)).toBeOnTheScreen();
  });

  it.each([
    [/Sunset jetty/, 'new'],
    ['Remove', null],
  ])('is saved after pressing %s as %s', async (name, expectedId) => {
    const post = buildPost({ spotId: 'old', spotName: 'Meadow' });
    const updatePost = mockApi.patch('/posts/{id}', post);
    mockApi.get('/spots', buildPage([buildSpot({ id: 'new' })]));
    await renderScreen(<EditPostForm title="Edit post" post={post} />);

    await pressButton(/Meadow/);
    await pressButton(name);
    await pressButton('Save changes');

    expect(updatePost.mock.lastCall?.[0].body.spotId).toBe(expectedId);
  });

  it('is forgotten when the member leaves an otherwise empty composer', async () => {
    await renderScreen(<NewPostScreen />);
    await act(async () => updatePostDraft({ spot: { id: 'home', name: 'Balcony' } }));

    await pressButton('Back');

    expect(getPostDraft().spot).toBeUndefined();
  });
});
