import { type ReactNode, useState } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useLiveQuery } from '@/db/useLiveQuery';

import { ChooseFilesView } from './ChooseFilesView';
import { useImportState } from './ImportProvider';
import { IMPORT_JOB_QUERY } from './importQueries';
import { ProgressView } from './ProgressView';
import { ResultView } from './ResultView';

export function ImportScreen(): ReactNode {
  const run = useImportState((state) => state.run);
  const jobQuery = useLiveQuery(IMPORT_JOB_QUERY);
  // A run that has ended stays on screen until its job is read, which would else seem interrupted.
  const [shownRun, setShownRun] = useState(run);
  if (run !== shownRun && (run || !jobQuery.isFetching)) setShownRun(run);

  return (
    <Screen>
      {shownRun ? (
        <ProgressView run={shownRun} />
      ) : (
        <QueryBoundary query={jobQuery} errorTitle="Couldn't open Import">
          {(job) => (job ? <ResultView job={job} /> : <ChooseFilesView />)}
        </QueryBoundary>
      )}
    </Screen>
  );
}
