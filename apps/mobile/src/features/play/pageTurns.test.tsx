import { SONGS } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import { expectPage, LONG_SONG, openPlayMode, queryPageText, tapPage } from '@test/playMode';
import { pressButton } from '@test/renderApp';
import { setWindowSize } from '@test/windowSize';
import { act, fireEvent, screen } from '@testing-library/react-native';

beforeEach(() => openPlayMode([LONG_SONG, SONGS.shenandoah]));

describe('the pedal', () => {
  it.each(['ArrowRight', 'ArrowDown', 'PageDown', 'Space'] as const)(
    'advances one page with %s',
    async (key) => {
      await pressKey(key);

      await expectPage('Long Road', 'Page 2 of 3');
      expect(queryPageText(/^Mile 15 /)).not.toBeNull();
      expect(queryPageText(/^Mile 1 /)).toBeNull();
    },
  );

  it.each(['ArrowLeft', 'ArrowUp', 'PageUp'] as const)('goes back with %s', async (key) => {
    await pressKey('ArrowRight');
    await pressKey('ArrowRight');
    await pressKey(key);

    await expectPage('Long Road', 'Page 2 of 3');
  });

  it('turns once while it is held', async () => {
    await pressKey('ArrowRight');
    await pressKey('ArrowRight', { repeat: true });

    await expectPage('Long Road', 'Page 2 of 3');
  });

  it('continues to the next song and stops at the last page of the set', async () => {
    for (let count = 0; count < 6; count++) await pressKey('PageDown');
    await expectPage('Shenandoah', 'Page 1 of 1');

    await pressKey('PageUp');
    await expectPage('Long Road', 'Page 3 of 3');
  });

  it('works after the slider was used', async () => {
    await tapPage('center');
    await fireEvent(screen.getByLabelText('Scroll speed'), 'slidingComplete', 10);
    await pressKey('ArrowRight');

    await expectPage('Long Road', 'Page 2 of 3');
  });

  it('uncovers the page if a sheet was left open', async () => {
    await pressButton('Song 1 of 2');
    await pressKey('Space');

    await expectPage('Long Road', 'Page 2 of 3');
    expect(screen.queryByRole('button', { name: 'Play a request' })).toBeNull();
  });
});

describe('a tap', () => {
  it('turns forward on the right and back on the left', async () => {
    await tapPage('right');
    await tapPage('right');
    await tapPage('left');

    await expectPage('Long Road', 'Page 2 of 3');
  });

  it('shows the controls in the center, and keeps the page', async () => {
    await tapPage('center');

    expect(screen.getByRole('button', { name: 'Start auto-scroll' })).toBeOnTheScreen();
    await expectPage('Long Road', 'Page 1 of 3');
  });
});

it('turns a page by a screen reader action', async () => {
  await fireEvent(screen.getByLabelText('Page'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await expectPage('Long Road', 'Page 2 of 3');
});

it('keeps the top line on screen after a rotation', async () => {
  await pressKey('ArrowRight');
  const topLine = queryPageText(/^Mile/)!.props.children;

  await act(async () => setWindowSize({ width: 667, height: 375 }));

  expect(screen.getByTestId('play-page-number')).not.toHaveTextContent('Page 2 of 3');
  expect(queryPageText(topLine)).not.toBeNull();
});
