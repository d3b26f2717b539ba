/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';

import { randomUUID } from 'node:crypto';

import type { Point } from '@standlight/core';
import { seedSong } from '@test/fixtures';
import { pressButton, pressControl, renderApp, restartApp } from '@test/renderApp';
import { editSong } from '@test/syncedDevices';
import { createTestDevice, syncDevice, type TestDevice } from '@test/testDevice';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { listAnnotations } from '@/db/repositories/annotations';
import { outbox } from '@/db/schema';

import { FAKE_ACCOUNTS } from '../../../dev/fakeAuth';

const BODY = '[G]Down the river [C]road\n[D]Lanterns glow';
const REWORDED_BODY = '[G]Up the mountain [C]path\n[D]Lanterns glow';
const FIRST_LINE_Y = 55;
const SECOND_LINE_Y = 103;
const STROKE = [100, 120, 140].map((x) => ({ x, y: FIRST_LINE_Y }));

const findMark = (name = 'Red pen mark') => screen.findByRole('img', { name });

function expectMarkCount(expected: number) {
  return waitFor(() =>
    expect(screen.queryAllByRole('img', { name: /(mark|stamp)$/ })).toHaveLength(expected),
  );
}

function dragPointer([start, ...points]: Point[], numberOfPointers = 1) {
  return act(async () => {
    const gesture = createGestureController('ink-gesture');
    gesture.begin({ ...start });
    gesture.activate({ ...start });
    for (const point of points) gesture.update({ ...point, numberOfPointers });
    gesture.end();
    await jest.advanceTimersByTimeAsync(0);
  });
}

function tapPoint(point: Point) {
  return act(async () => {
    const gesture = createGestureController('ink-gesture');
    gesture.begin({ ...point });
    gesture.fail();
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function openAnnotate() {
  const device = await createTestDevice();
  const songId = await seedSong(device, { body: BODY });
  await renderApp(device, `/songs/${songId}`);
  await pressButton('Annotate');
  await screen.findByRole('button', { name: 'Done' });
  return { device, songId };
}

async function drawMark() {
  const context = await openAnnotate();
  await dragPointer(STROKE);
  await findMark();
  return context;
}

async function reopenWithBody(
  { device, songId }: { device: TestDevice; songId: string },
  body: string,
) {
  await editSong(device, songId, { body });
  await restartApp(device, `/songs/${songId}`);
}

describe('drawing', () => {
  it('saves a stroke without waiting for Done', async () => {
    const { device, songId } = await drawMark();
    await restartApp(device, `/songs/${songId}`);

    expect(await findMark()).toBeVisible();
  });

  it('uses the selected tool and color', async () => {
    await openAnnotate();
    await pressControl('radio', 'Highlighter');
    await pressControl('radio', 'Green');
    await dragPointer(STROKE);

    expect(await findMark('Green highlighter mark')).toBeVisible();
  });

  it.each(['Stop', 'Rit.', 'Repeat', 'Fermata'])('places the %s stamp with a tap', async (name) => {
    await openAnnotate();
    await pressControl('checkbox', name);
    await tapPoint({ x: 250, y: FIRST_LINE_Y });

    expect(await findMark(`${name} stamp`)).toBeVisible();
  });

  it('draws nothing with two fingers', async () => {
    const { device, songId } = await openAnnotate();
    await dragPointer(STROKE, 2);
    await pressButton('Done');

    expect(await listAnnotations(device.database, songId)).toEqual([]);
  });

  it('erases only the marks that the eraser touches', async () => {
    await drawMark();
    await pressControl('radio', 'Blue');
    await tapPoint({ x: 50, y: SECOND_LINE_Y });
    await pressControl('radio', 'Eraser');
    await tapPoint({ x: 110, y: FIRST_LINE_Y });

    await expectMarkCount(1);
    expect(await findMark('Blue pen mark')).toBeVisible();
  });

  it('undoes and redoes a stroke', async () => {
    await drawMark();

    await pressButton('Undo');
    await expectMarkCount(0);
    await pressButton('Redo');
    await expectMarkCount(1);
  });
});

describe('privacy', () => {
  async function annotateBandSong() {
    const libraryId = randomUUID();
    const author = await createTestDevice({ isOnline: true });
    const { server } = author;
    const bandmate = await createTestDevice({ server, account: FAKE_ACCOUNTS.singer });
    server.store.setRole(author.account, libraryId, 'leader');
    server.store.setRole(bandmate.account, libraryId, 'member');
    const songId = await seedSong(author, { libraryId, body: BODY });
    const handleRequest = jest.spyOn(server, 'handleRequest');

    await renderApp(author, `/songs/${songId}/annotate`);
    await screen.findByRole('button', { name: 'Done' });
    await dragPointer(STROKE);
    await findMark();
    await cleanup();
    await syncDevice(author);
    return { author, bandmate, songId, handleRequest };
  }

  it('queues nothing for the server', async () => {
    const { device } = await drawMark();
    await pressButton('Done');

    const changes = await device.database.orm.select().from(outbox);

    expect(changes.map((change) => change.entityType)).toEqual(['song']);
  });

  it('sends the song but no annotation', async () => {
    const { author, songId, handleRequest } = await annotateBandSong();
    const [annotation] = await listAnnotations(author.database, songId);

    const requests = JSON.stringify(handleRequest.mock.calls);

    expect(requests).toContain(songId);
    expect(requests).not.toContain(annotation!.id);
    expect(requests).not.toContain(annotation!.lineHash);
  });

  it('shows a bandmate the song without the marks', async () => {
    const { bandmate, songId } = await annotateBandSong();
    await syncDevice(bandmate);
    await restartApp(bandmate, `/songs/${songId}`);

    expect(await screen.findByText('Lanterns glow')).toBeVisible();
    await expectMarkCount(0);
    expect(await listAnnotations(bandmate.database, songId)).toEqual([]);
  });
});

describe('after the chart is edited', () => {
  const findMarkTop = async () => StyleSheet.flatten((await findMark()).props.style).top;

  async function openTray() {
    const context = await drawMark();
    await reopenWithBody(context, REWORDED_BODY);
    await pressButton('1 orphaned mark');
    await pressButton('Orphaned marks, 1');
    return context;
  }

  it('moves a mark down with its line', async () => {
    const context = await drawMark();
    const originalTop = await findMarkTop();
    await reopenWithBody(context, `[Em]One more mile\n${BODY}`);

    expect((await findMarkTop()) - originalTop).toBeCloseTo(SECOND_LINE_Y - FIRST_LINE_Y, 0);
  });

  it('attaches an orphan to the tapped line', async () => {
    const { device, songId } = await openTray();
    await pressButton('Attach to a line');
    await tapPoint({ x: 50, y: SECOND_LINE_Y });
    await pressButton('Done');

    expect(await findMark()).toBeVisible();
    expect(await listAnnotations(device.database, songId)).toMatchObject([
      { lineText: 'Lanterns glow' },
    ]);
  });

  it('deletes an orphan', async () => {
    const { device, songId } = await openTray();
    await pressButton('Delete mark');

    expect(await listAnnotations(device.database, songId)).toEqual([]);
  });

  it('returns an orphan to its line when the text is restored', async () => {
    const context = await openTray();
    await reopenWithBody(context, BODY);

    expect(await findMark()).toBeVisible();
  });
});
