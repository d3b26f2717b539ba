import type { ReactNode } from 'react';

import { type ConfirmOptions, ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useDialogs } from '@/components/sheets/DialogProvider';

import { type BandRequest, describeBandError, useBandRequest } from './useBandRequest';

interface ConfirmedRequest<Result> extends ConfirmOptions {
  sendRequest: BandRequest<Result>;
}

/** `null` if the user cancelled. */
type Outcome<Result> = { result: Result } | null;

/** The returned function asks first. Its sheet stays open until the request has succeeded. */
export function useConfirmedRequest(): <Result>(
  request: ConfirmedRequest<Result>,
) => Promise<Outcome<Result>> {
  const { showDialog } = useDialogs();
  return (request) => showDialog((onResult) => <RequestSheet {...request} onResult={onResult} />);
}

function RequestSheet<Result>({
  sendRequest,
  onResult,
  ...options
}: ConfirmedRequest<Result> & { onResult: (outcome: Outcome<Result>) => void }): ReactNode {
  const { mutate, isPending, error } = useBandRequest<Result>();

  function handleAnswer(isConfirmed: boolean): void {
    if (isConfirmed) mutate(sendRequest, { onSuccess: (result) => onResult({ result }) });
    else onResult(null);
  }

  return (
    <ConfirmSheet
      {...options}
      isBusy={isPending}
      error={error && describeBandError(error)}
      onResult={handleAnswer}
    />
  );
}
