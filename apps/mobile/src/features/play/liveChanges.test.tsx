import { SONGS } from '@test/fixtures';
import { pressKey } from '@test/hardwareKeys';
import { advanceTime, expectPage, LONG_SONG, openPlayMode, queryPageText } from '@test/playMode';
import { act, screen } from '@testing-library/react-native';

import * as databaseModule from '@/db/database';
import { deleteEntities, updateEntity } from '@/db/entityWrites';
import { updateEntry } from '@/db/repositories/setlistEntries';

const openDatabase = jest.spyOn(databaseModule, 'openDatabase');

/** Writes on the running app's connection, as a sync pull does. */
async function applyChange(runWrites: (transaction: databaseModule.Transaction) => Promise<void>) {
  const database = await openDatabase.mock.results.at(-1)!.value;
  await act(() => database.runTransaction(runWrites));
  await advanceTime(100);
}

it('shows an edit of the current song only after the song has changed', async () => {
  const { songIds } = await openPlayMode([SONGS.riverRoad, SONGS.shenandoah]);
  await applyChange((transaction) =>
    updateEntity(transaction, 'song', songIds[0]!, { body: 'New words' }),
  );
  expect(queryPageText('New words')).toBeNull();

  await pressKey('ArrowRight');
  await pressKey('ArrowLeft');
  expect(queryPageText('New words')).not.toBeNull();
});

it("applies a change of the entry's key at once", async () => {
  const { entryIds } = await openPlayMode([SONGS.riverRoad]);
  await applyChange((transaction) => updateEntry(transaction, entryIds[0]!, { keyOverride: 'A' }));

  expect(screen.getByTestId('play-key')).toHaveTextContent('A');
  expect(queryPageText('E')).not.toBeNull();
});

it('finishes a removed entry in its key and then continues with the set', async () => {
  const { entryIds } = await openPlayMode([{ ...LONG_SONG, keyOverride: 'A' }, SONGS.shenandoah]);
  await applyChange((transaction) => deleteEntities(transaction, 'setlistEntry', [entryIds[0]!]));

  await pressKey('ArrowRight');
  await pressKey('ArrowRight');
  await expectPage('Long Road', 'Page 3 of 3');
  expect(screen.getByTestId('play-key')).toHaveTextContent('A');

  await pressKey('ArrowRight');
  await expectPage('Shenandoah', 'Page 1 of 1');
  expect(screen.getByText('1 / 1')).toBeOnTheScreen();
});
