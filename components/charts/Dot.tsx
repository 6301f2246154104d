import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size } from '@/constants/scales';

/** A legend's key. */
export function Dot({ colour }: { colour: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: colour }]} />;
}

const styles = StyleSheet.create({
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
