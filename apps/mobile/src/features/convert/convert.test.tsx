import { seedAttachment } from '@test/attachments';
import { seedSong } from '@test/fixtures';
import { createErrorResponse } from '@test/memoryServer/responses';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice, type TestDevice } from '@test/testDevice';
import { act, screen } from '@testing-library/react-native';

const OCR_ROUTE = /^post \/ocr$/;
const LYRIC = 'Amazing grace how sweet the sound that saved';

let device: TestDevice;

function buildPages(...lines: string[]) {
  const words = lines.map((text, index) => ({
    text,
    x: 50,
    y: 100 + 14 * index,
    width: 7 * text.length,
    height: 12,
  }));
  return [{ width: 600, height: 800, words }];
}

async function startConversion() {
  const songId = await seedSong(device);
  await seedAttachment(device, songId);
  await renderApp(device, `/songs/${songId}/attachments`);
  await pressButton('Options for lead.pdf');
  await pressButton('Convert to chart');
}

beforeEach(async () => {
  device = await createTestDevice({ isOnline: true });
});

it("opens Paste Import with a PDF's text layer, also offline", async () => {
  device.setOnline(false);
  device.services.pdf.readWords.mockResolvedValue(buildPages('G', LYRIC));

  await startConversion();

  expect(await screen.findByLabelText('Pasted text')).toHaveTextContent(`G ${LYRIC}`);
});

it("sends a scan to the server, despite a scanner's stamp", async () => {
  device.services.pdf.readWords.mockResolvedValue(buildPages('Scanned with a phone'));
  const data = { text: LYRIC, pages: buildPages('D', LYRIC) };
  device.server.addRoute(OCR_ROUTE, () => ({ status: 200, data }));

  await startConversion();

  expect(await screen.findByLabelText('Pasted text')).toHaveTextContent(`D ${LYRIC}`);
});

it.each([
  [/50 MB/, createErrorResponse(413, 'body_too_large')],
  [/20 pages/, createErrorResponse(413, 'ocr_too_many_pages')],
  [/50 megapixels/, createErrorResponse(413, 'ocr_image_too_large')],
  [/60 seconds/, createErrorResponse(504, 'ocr_timeout')],
  [/No words were found/, { status: 200, data: { text: '', pages: buildPages() } }],
])('explains a failure with %s', async (expectedMessage, response) => {
  device.server.addRoute(OCR_ROUTE, () => response);

  await startConversion();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('offers to paste by hand when offline', async () => {
  device.setOnline(false);
  await startConversion();
  await screen.findByText(/needs a connection/);

  await pressButton('Paste by hand');

  expect(await screen.findByRole('button', { name: 'Create song' })).toBeVisible();
});

it('says that a request is slow, and aborts it on Cancel', async () => {
  const handleRequest = jest.fn().mockReturnValue(new Promise(() => undefined));
  device.server.addRoute(OCR_ROUTE, handleRequest);
  await startConversion();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(handleRequest.mock.calls[0][0].config.signal.aborted).toBe(true);
});
