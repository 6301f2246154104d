import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The name of what a screen is about, which is often too long for its header. */
export function SubjectTitle({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View>
      <Text role="heading" kind="feature">
        {title}
      </Text>
      <Text tone="supporting">{detail}</Text>
    </View>
  );
}
