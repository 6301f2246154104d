import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PromptProps {
  /** An icon's name, or a picture of our own. */
  picture: IconName | ReactElement;
  title: string;
  body: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** What a screen shows in place of its content: why there is none, and what to do next. */
export function Prompt({ picture, title, body, children }: PromptProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        {typeof picture === 'string' ? <Icon name={picture} tone="accent" size="feature" /> : picture}
        <Text role="heading" kind="feature" align="center">
          {title}
        </Text>
        <Text tone="supporting" align="center">
          {body}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.section, borderRadius: radius.feature },
  words: { alignItems: 'center', gap: space.m, paddingVertical: space.s },
});
