import type { TextSpan } from '@standlight/core/editing';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { useChartInputStyles } from './chartInputOptions';

/** The children of a Text. Plain spans stay bare strings, which halves the count of Text nodes. */
export const ChartSpans = memo(function ChartSpans({ spans }: { spans: TextSpan[] }): ReactNode {
  const styles = useChartInputStyles();
  return spans.map(({ text, kind }, index) =>
    kind === 'plain' ? (
      text
    ) : (
      <Text key={index} style={styles[kind]}>
        {text}
      </Text>
    ),
  );
});
