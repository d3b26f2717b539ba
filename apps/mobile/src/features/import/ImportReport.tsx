import { FlashList } from '@shopify/flash-list';
import type { ImportCounts } from '@standlight/core/import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useLiveQuery } from '@/db/useLiveQuery';
import { spacing } from '@/theme';

import { CountRows } from './CountRows';
import { hasImportedItems } from './describeImport';
import { FailureCard } from './FailureCard';
import { IMPORT_FAILURES_QUERY } from './importQueries';

interface ImportReportProps {
  title: string;
  sourceName: string;
  counts: ImportCounts;
  totalCounts?: ImportCounts;
  /** Shown between the heading and the counts. */
  children?: ReactNode;
}

/** The counts and failures of an import, while it runs and afterwards. */
export function ImportReport({
  title,
  sourceName,
  counts,
  totalCounts,
  children,
}: ImportReportProps): ReactNode {
  const { data: failures = [] } = useLiveQuery(IMPORT_FAILURES_QUERY);
  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="mono" color="textSecondary" numberOfLines={2}>
          {sourceName}
        </Text>
      </View>
      {children}
      {(totalCounts || hasImportedItems(counts)) && (
        <CountRows counts={counts} totalCounts={totalCounts} />
      )}
      {failures.length > 0 && <SectionLabel>{`Couldn't import (${failures.length})`}</SectionLabel>}
    </View>
  );
  return (
    <FlashList
      data={failures}
      renderItem={({ item }) => <FailureCard failure={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { gap: spacing.xxs },
});
