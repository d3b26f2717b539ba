import { importThroughScreen } from '@test/importFiles';
import { pressButton } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

const CHART = '{title: River Road}\n[G]Down the river [C]road we [D]go';

describe('Import', () => {
  it('leads from the result to the Library, which has the song', async () => {
    await importThroughScreen(await createTestDevice(), { 'river.cho': CHART });

    await pressButton('Go to Library');

    expect(await screen.findByRole('button', { name: /^River Road/ })).toBeOnTheScreen();
  });
});
