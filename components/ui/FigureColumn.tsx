import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Figure } from './figures';
import { FittedText } from './FittedText';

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
      <FittedText kind="label" tone={figure.tone} align={align}>
        {figure.text}
      </FittedText>
      <FittedText kind="fine" tone="supporting" align={align}>
        {detail}
      </FittedText>
    </View>
  );
}
