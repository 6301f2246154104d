import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Figure } from './figures';
import { FigureText } from './FigureText';

interface FigureColumnProps {
  figure: Figure;
  /** In fine print under the figure. */
  detail: string;
  align?: 'right';
  style?: StyleProp<ViewStyle>;
}

/** One column of a list's row. Its label is the heading over the list. */
export function FigureColumn({ figure, detail, align, style }: FigureColumnProps): ReactElement {
  return (
    <View style={style}>
      <FigureText kind="label" {...figure} align={align} />
      <FigureText kind="fine" tone="supporting" text={detail} align={align} />
    </View>
  );
}
