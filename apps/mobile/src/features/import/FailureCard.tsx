import type { ImportFailure } from '@standlight/core/import';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';

export const FailureCard = memo(function FailureCard({
  failure,
}: {
  failure: ImportFailure;
}): ReactNode {
  return (
    <ListSection>
      <ListRow
        icon={CircleAlert}
        iconColor="error"
        label={failure.sourceName}
        description={failure.message}
      />
    </ListSection>
  );
});
