import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { useBackButton } from '@/components/useBackButton';
import type { ImportJob } from '@/db/schema';

import { ChooseFilesButton } from './ChooseFilesButton';
import { describeOutcome, hasImportedItems } from './describeImport';
import { ImportFrame, importStyles } from './ImportFrame';
import { useImportState } from './ImportProvider';
import { ImportReport } from './ImportReport';
import { useResultActions } from './useResultActions';

export function ResultView({ job }: { job: ImportJob }): ReactNode {
  const errorMessage = useImportState((state) => state.errorMessage);
  const { acceptImport, confirmUndo, isUndoing } = useResultActions();
  const { title, message } = describeOutcome(job);
  useBackButton(useIsFocused(), acceptImport);

  const actions = hasImportedItems(job.counts) ? (
    <>
      <Button
        label="Undo import"
        isBusy={isUndoing}
        onPress={confirmUndo}
        style={importStyles.action}
      />
      <Button
        variant="primary"
        label="Go to Library"
        isDisabled={isUndoing}
        onPress={acceptImport}
        style={importStyles.action}
      />
    </>
  ) : (
    <ChooseFilesButton />
  );
  return (
    <ImportFrame actions={actions} onClose={acceptImport}>
      <ImportReport title={title} sourceName={job.sourceName} counts={job.counts}>
        <InlineError message={errorMessage} />
        {errorMessage === null && message && <Text color="textSecondary">{message}</Text>}
      </ImportReport>
    </ImportFrame>
  );
}
