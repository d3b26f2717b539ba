/**
 * A page has hundreds of these, with a few shared styles. react-native-web's View and Text would
 * resolve the style of each, and run layout and responder hooks that a chart does not use.
 */
import { type HTMLAttributes, memo, type ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';

import type { ChartBoxProps, ChartTextProps } from './chartElementTypes';

type StyleAttributes = Pick<HTMLAttributes<HTMLElement>, 'className' | 'style'>;

const styles = StyleSheet.create({
  box: { display: 'flex', flexDirection: 'column', flexShrink: 0 },
  text: { flexShrink: 0, whiteSpace: 'pre' } as TextStyle,
  button: { padding: 0, borderWidth: 0, backgroundColor: 'transparent', cursor: 'pointer' },
});

function createStyleResolver(baseStyle: object): (style: object) => StyleAttributes {
  const attributesByStyle = new WeakMap<object, StyleAttributes>();
  return (style) => {
    const attributes =
      attributesByStyle.get(style) ?? createElement('div', { style: [baseStyle, style] }).props;
    attributesByStyle.set(style, attributes);
    return attributes;
  };
}

const resolveBoxStyle = createStyleResolver(styles.box);
const resolveTextStyle = createStyleResolver(styles.text);
const resolveButtonStyle = createStyleResolver([styles.text, styles.button]);

export function ChartBox({ style, children }: ChartBoxProps): ReactNode {
  return <div {...resolveBoxStyle(style)}>{children}</div>;
}

export const ChartText = memo(function ChartText({
  text,
  style,
  lineIndex,
  onPress,
}: ChartTextProps): ReactNode {
  if (!onPress) return <div {...resolveTextStyle(style)}>{text}</div>;
  return (
    <button onClick={() => onPress(text, lineIndex)} {...resolveButtonStyle(style)}>
      {text}
    </button>
  );
});
