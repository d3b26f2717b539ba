import { getScrollLevel } from '@standlight/core';
import { seedSong } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import { advanceTime, queryPageText, tapPage } from '@test/playMode';
import { pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';

import { getSettings } from '@/db/repositories/settings';
import { COLORS_BY_SCHEME } from '@/theme';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await renderApp(device, '/settings');
});

async function restartInPlayMode() {
  await advanceTime(100);
  await restartApp(device, `/play?songId=${await seedSong(device)}`);
  await screen.findByTestId('play-title');
  await tapPage('center');
}

it('applies the theme', async () => {
  await pressControl('radio', 'Dark');
  await pressControl('radio', 'Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS_BY_SCHEME.light.textPrimary,
  });
});

it('previews the font size during a drag', async () => {
  await pressButton(/^Font size/);
  await fireEvent(await screen.findByLabelText('Font size'), 'valueChange', 1.5);

  expect(screen.getByText(/mazing grace/)).toHaveStyle({ fontSize: 27 });
});

it('saves the font size in whole steps', async () => {
  await pressButton(/^Font size/);
  await pressButton('Larger');
  await pressButton('Larger');

  expect((await getSettings(device.database)).fontScale).toBe(1.2);
});

it('draws diagrams for the default instrument', async () => {
  await pressButton(/^Default instrument/);
  await pressButton('Ukulele');
  await restartInPlayMode();

  expect(screen.getByLabelText(/^C\b.*open, open, open, 3$/)).toBeOnTheScreen();
});

it('mirrors diagrams for a left-handed player', async () => {
  await pressControl('switch', 'Left-handed diagrams');
  await restartInPlayMode();

  expect(screen.getByLabelText(/^C\b.*open, 1, open, 2, 3, muted$/)).toBeOnTheScreen();
});

it('hides chords when lyrics-only is the default', async () => {
  await pressControl('switch', 'Lyrics only by default');
  await restartInPlayMode();

  expect(queryPageText('Down the river road we go')).not.toBeNull();
  expect(queryPageText('C')).toBeNull();
});

it('sets the default scroll speed', async () => {
  await pressButton(/^Auto-scroll/);
  await fireEvent(screen.getByLabelText('Scroll speed'), 'slidingComplete', getScrollLevel(20));
  await restartInPlayMode();

  expect(screen.getByText('20 s')).toBeOnTheScreen();
});

it('sets the metronome mode', async () => {
  await pressControl('radio', 'Flash');
  await restartInPlayMode();

  expect(screen.getByRole('radio', { name: 'Flash' })).toBeChecked();
});

describe('the pedal test', () => {
  beforeEach(() => pressButton('Test your pedal'));

  it('shows what a key does', async () => {
    await pressKey('PageDown');

    expect(screen.getByLabelText('Next page, 1 press')).toBeOnTheScreen();
    expect(screen.getByText('It sent Page Down.')).toBeOnTheScreen();
  });

  it('names a key that turns no page', async () => {
    await pressKey('Enter');

    expect(screen.getByText('Enter turns no page')).toBeOnTheScreen();
  });
});
