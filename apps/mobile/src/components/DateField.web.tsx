import type { CSSProperties, ReactNode } from 'react';

import { fontFamily, radius, size, spacing, useColors, useScheme } from '@/theme';

import { DateFieldFrame, type DateFieldProps } from './DateFieldFrame';

/** Without a maximum, browsers accept years of six digits. */
const MAX_DATE = '9999-12-31';

export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, onChange } = props;
  const colors = useColors();
  const color = value === null ? colors.textTertiary : colors.textPrimary;
  return (
    <DateFieldFrame {...props}>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        max={MAX_DATE}
        onChange={(event) => onChange(event.target.value || null)}
        style={{ ...INPUT_STYLE, color, colorScheme: useScheme() }}
      />
    </DateFieldFrame>
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: size.touchTarget,
  padding: `0 ${spacing.sm}px`,
  border: 'none',
  borderRadius: radius.md,
  background: 'none',
  fontFamily: fontFamily.regular,
  fontSize: 16,
};
