import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { radius, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Field } from './Field';
import { HorizontalScroll } from '../HorizontalScroll';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChoiceProps<Option extends string> {
  label: string;
  options: readonly Option[];
  labelOf: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
  /** A switch shares out its width. Chips keep theirs, and scroll sideways or wrap. */
  look?: 'switch' | 'chips' | 'wrapped';
}

/** With more options than this, a long label needs the room that a short one leaves. */
const MAX_EQUAL_SHARES = 3;

export function Choice<Option extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
  look = 'switch',
}: ChoiceProps<Option>): ReactElement {
  const { brand, card, hairline } = usePalette();
  const isSwitch = look === 'switch';
  const restingColour = isSwitch ? undefined : card;
  const [middles, setMiddles] = useState<Partial<Record<string, number>>>({});
  const measure = (option: Option, { x, width }: LayoutRectangle): void =>
    setMiddles((before) => ({ ...before, [option]: x + width / 2 }));
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={
        isSwitch ? [styles.track, { backgroundColor: hairline }] : [styles.chips, look === 'wrapped' && styles.wrapped]
      }
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          onLayout={look === 'chips' ? ({ nativeEvent }) => measure(option, nativeEvent.layout) : undefined}
          style={isSwitch && [styles.share, options.length > MAX_EQUAL_SHARES && styles.byLength]}
        >
          <View
            style={[
              isSwitch ? styles.segment : styles.chip,
              { backgroundColor: option === value ? brand : restingColour },
            ]}
          >
            <Text kind="label" tone={option === value ? 'onBrand' : 'supporting'} align="center">
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
  return look === 'chips' ? <HorizontalScroll focusX={middles[value] ?? 0}>{group}</HorizontalScroll> : group;
}

/** A choice with its label shown over it. */
export function ChoiceField<Option extends string>(props: ChoiceProps<Option>): ReactElement {
  return (
    <Field label={props.label}>
      <Choice {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: space.xs, borderRadius: radius.control },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: space.xs },
  byLength: { flexBasis: 'auto' },
  segment: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.s, borderRadius: radius.inner },
  chips: { flexDirection: 'row', gap: space.s },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  chip: { paddingHorizontal: space.gutter, paddingVertical: space.s, borderRadius: radius.round },
});
