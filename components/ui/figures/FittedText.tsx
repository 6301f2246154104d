import type { ReactElement } from 'react';
import { Text, type TextProps } from '../Text';

/** One line of text that shrinks until it fits. */
export function FittedText(props: TextProps): ReactElement {
  return <Text numberOfLines={1} adjustsFontSizeToFit {...props} />;
}
