import { createErrorResponse, type MemoryResponse } from '@test/memoryServer/responses';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

const SONG = {
  title: 'River Road',
  artist: null,
  body: '[G]Down the [C]river',
  originalKey: 'G',
  notation: 'letter',
  tempo: null,
  timeSig: '4/4',
};
const ENTRY = { song: SONG, keyOverride: null, note: null };
const SONG_RESPONSE = { status: 200, data: { setlist: null, entries: [ENTRY] } };

async function openLink(response: MemoryResponse, query = '') {
  const device = await createTestDevice({ isSignedIn: false });
  const sendRequest = jest.spyOn(device.services.http, 'request');
  sendRequest.mockResolvedValue({ headers: {}, ...response });
  await renderApp(device, `/s/5e5e${query}`);
  return sendRequest;
}

it('lets a visitor transpose', async () => {
  await openLink(SONG_RESPONSE);

  await pressButton('Transpose up');

  expect(screen.getByText('Db')).toBeVisible();
});

it('lets a visitor hide the chords', async () => {
  await openLink(SONG_RESPONSE);

  await pressButton('Hide chords');

  expect(screen.getByTestId('chart-page')).toHaveTextContent('Down the river');
});

it.each([
  ['?key=F%23', 'F#'],
  ['?key=nonsense', 'G'],
])('opens a song with %s in %s', async (query, expectedKey) => {
  await openLink(SONG_RESPONSE, query);

  expect(await screen.findByTestId('visitor-key')).toHaveTextContent(expectedKey);
});

it('shows each song of a setlist in its own set key', async () => {
  const entries = [ENTRY, { ...ENTRY, keyOverride: 'Bb' }];
  await openLink({ status: 200, data: { setlist: { name: 'Friday', date: null }, entries } });
  await pressButton(/^1\. River Road/);
  await pressButton('Transpose up');

  await pressButton('Next song');

  expect(screen.getByText('Eb')).toBeVisible();
});

it('explains a revoked link', async () => {
  await openLink(createErrorResponse(404, 'share_link_not_found'));

  expect(await screen.findByText('This link no longer works')).toBeVisible();
});

it('loads again after an outage', async () => {
  const sendRequest = await openLink({ status: 503 });
  await screen.findByText("Couldn't open this link");
  sendRequest.mockResolvedValue(SONG_RESPONSE);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'River Road' })).toBeVisible();
});
