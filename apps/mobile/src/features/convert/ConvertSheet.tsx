import type { DocumentChart } from '@standlight/core/import';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCredentials } from '@/api/ApiContext';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useHasDelayElapsed } from '@/components/useHasDelayElapsed';
import type { LocalAttachment } from '@/db/repositories/attachments';
import { useServices } from '@/services/ServicesContext';
import { spacing, useColors } from '@/theme';

import { convertAttachment } from './convertAttachment';
import { canRetryConversion, describeConversionError } from './describeConversionError';

interface ConvertSheetProps {
  attachment: LocalAttachment;
  /** Receives an empty chart to paste by hand, and `null` on a cancel. */
  onResult: (chart: DocumentChart | null) => void;
}

const SLOW_NOTICE_DELAY_MS = 10_000;
const EMPTY_CHART: DocumentChart = { title: '', text: '' };
const NO_TEXT_MESSAGE = 'No words were found. Try a sharp, straight photo in good light.';

/** Converts `attachment` while it is mounted. Unmounting aborts the request. */
export function ConvertSheet({ attachment, onResult }: ConvertSheetProps): ReactNode {
  const services = useServices();
  const credentials = useCredentials();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['conversion', attachment.id],
    queryFn: ({ signal }) => convertAttachment({ ...services, credentials, signal }, attachment),
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  useEffect(() => {
    if (data?.text) onResult(data);
  }, [data, onResult]);

  const hasFailed = !isFetching && !data?.text;
  const cancelConversion = (): void => onResult(null);
  return (
    <Sheet
      title={hasFailed ? "Couldn't convert this file" : 'Converting to a chart'}
      onClose={cancelConversion}
    >
      {hasFailed ? (
        <Text role="alert" color="textSecondary">
          {error ? describeConversionError(error) : NO_TEXT_MESSAGE}
        </Text>
      ) : (
        <ConversionProgress />
      )}
      <View style={styles.buttons}>
        {hasFailed && error && canRetryConversion(error) && (
          <Button variant="primary" label="Try again" onPress={refetch} />
        )}
        <Button label="Paste by hand" onPress={() => onResult(EMPTY_CHART)} />
        <Button variant="plain" label="Cancel" onPress={cancelConversion} />
      </View>
    </Sheet>
  );
}

function ConversionProgress(): ReactNode {
  const colors = useColors();
  const isSlow = useHasDelayElapsed(SLOW_NOTICE_DELAY_MS);
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-label="Converting" color={colors.accent} />
      <Text aria-live="polite" color="textSecondary" style={styles.message}>
        {isSlow
          ? 'This is taking longer than usual. Keep waiting, or paste the text by hand.'
          : 'Reading the chords and lyrics.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
  buttons: { gap: spacing.xs, paddingTop: spacing.xs },
});
