import type { ReactElement } from 'react';
import type { Figure } from './figures';
import { FittedText } from './FittedText';
import { Text, type TextProps } from '../Text';

/** One number, with at most a sign and a currency before it. */
const LONE_NUMBER = /^\D{0,5}[\d,.]+%?$/;

/** A number must never wrap or be cut, so it shrinks to fit. Anything with words in it wraps as usual. */
export function FigureText({ text, ...props }: Figure & Omit<TextProps, 'children' | 'tone'>): ReactElement {
  const Shown = LONE_NUMBER.test(text) ? FittedText : Text;
  return <Shown {...props}>{text}</Shown>;
}
