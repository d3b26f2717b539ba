import { fromByteArray } from 'base64-js';
import { withTimeout } from 'es-toolkit';
import type { DOMProps } from 'expo/dom';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { PdfRequest, PdfResponse, PdfTransport, RangeReader } from './pdfTypes';
import PdfWebView from './PdfWebView';

interface PdfJob {
  requestId: number;
  request: PdfRequest;
  readRange: RangeReader<Uint8Array>;
  resolve: (response: PdfResponse) => void;
  reject: (error: Error) => void;
}

const REQUEST_TIMEOUT_MS = 60_000;

/** `job` stays after its response, which keeps the web view and its open documents alive. */
const useJobStore = create<{ job: PdfJob | null; crashCount: number }>(() => ({
  job: null,
  crashCount: 0,
}));

let requestCount = 0;

/** Fails the running job. The next request starts a new web view. */
function discardWebView(): void {
  const { job, crashCount } = useJobStore.getState();
  job?.reject(new Error('The PDF web view was terminated.'));
  useJobStore.setState({ job: null, crashCount: crashCount + 1 });
}

const WEB_VIEW_OPTIONS: DOMProps = {
  // The page reads its props as it loads. On Android, react-native-webview injects them afterwards.
  useExpoDOMWebView: Platform.OS === 'android',
  onContentProcessDidTerminate: discardWebView,
  onRenderProcessGone: discardWebView,
};

/** Call it only after the previous request has settled. */
export const sendPdfRequest: PdfTransport = async (request, readRange) => {
  const response = new Promise<PdfResponse>((resolve, reject) => {
    const job = { requestId: ++requestCount, request, readRange, resolve, reject };
    useJobStore.setState({ job });
  });
  try {
    return await withTimeout(() => response, REQUEST_TIMEOUT_MS);
  } catch (error) {
    discardWebView();
    throw error;
  }
};

/** Mount it once. It starts the hidden web view at the first request. */
export function PdfHost(): ReactNode {
  const { job, crashCount } = useJobStore();
  useEffect(() => discardWebView, []);
  if (!job) return null;
  return (
    <View aria-hidden style={styles.host}>
      <PdfWebView
        key={crashCount}
        dom={WEB_VIEW_OPTIONS}
        requestId={job.requestId}
        request={job.request}
        readBase64={async (...range) => fromByteArray(await job.readRange(...range))}
        onResponse={async (requestId, response) => {
          if (requestId === job.requestId) job.resolve(response);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a web view that has no size or is outside the window.
  host: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
