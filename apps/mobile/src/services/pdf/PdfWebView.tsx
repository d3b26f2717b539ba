'use dom';

import { toByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

import { handlePdfRequest } from './pdfEngine';
import type { PdfRequest, PdfResponse, RangeReader } from './pdfTypes';

interface PdfWebViewProps {
  requestId: number;
  request: PdfRequest;
  readBase64: RangeReader<string>;
  onResponse: (requestId: number, response: PdfResponse) => Promise<void>;
  dom?: DOMProps;
}

/** Runs PDF.js, once for each `requestId`, and displays nothing. */
export default function PdfWebView(props: PdfWebViewProps): null {
  const { requestId, request, readBase64, onResponse } = props;
  const answerRequest = useEffectEvent(async () => {
    const readRange: RangeReader<Uint8Array> = async (...range) =>
      toByteArray(await readBase64(...range));
    await onResponse(requestId, await handlePdfRequest(request, readRange));
  });
  useEffect(() => void answerRequest(), [requestId]);
  return null;
}
