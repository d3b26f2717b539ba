import { createMemoryFileStorage } from '@test/memoryFiles';
import { act, render, waitFor } from '@testing-library/react-native';

import { createPdfService } from './pdfService';
import { PdfHost, sendPdfRequest } from './pdfTransport';
import PdfWebView from './PdfWebView';

jest.mock('./PdfWebView', () => jest.fn(() => null));

const webView = jest.mocked(PdfWebView);

/** Resolves to the web view's props, and to the result or the error of the request. */
async function startRequest() {
  const fileStorage = createMemoryFileStorage();
  await fileStorage.writeFile('lead', Buffer.from('%PDF-1.7'));
  const outcome = createPdfService(fileStorage, sendPdfRequest)
    .countPages('lead')
    .catch((error: unknown) => error);
  await waitFor(() => expect(webView).toHaveBeenCalled());
  return { outcome, props: webView.mock.lastCall![0] };
}

beforeEach(async () => {
  jest.useFakeTimers();
  webView.mockClear();
  await render(<PdfHost />);
});

it('starts no web view before the first request', () => {
  expect(webView).not.toHaveBeenCalled();
});

it('serves a byte range as base64', async () => {
  const { props } = await startRequest();

  expect(atob(await props.readBase64(props.request.documentId, 1, 4))).toBe('PDF');
});

it('takes only the response to the running request', async () => {
  const { outcome, props } = await startRequest();

  await props.onResponse(props.requestId - 1, { result: 1 });
  await props.onResponse(props.requestId, { result: 3 });

  expect(await outcome).toBe(3);
});

it('reports a password', async () => {
  const { outcome, props } = await startRequest();

  await props.onResponse(props.requestId, { errorReason: 'password' });

  expect(await outcome).toMatchObject({ name: 'PdfError', reason: 'password' });
});

it('fails a request that the web view never answers', async () => {
  const { outcome } = await startRequest();

  await act(() => jest.runOnlyPendingTimersAsync());

  expect(await outcome).toMatchObject({ message: expect.stringContaining('timed out') });
});
