import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../Text';

// An observer reports after layout and before paint, so fitting forces no layout of its own and never flickers.
const observer = new ResizeObserver((entries) => {
  for (const { target } of entries) {
    if (!(target instanceof HTMLElement) || target.clientWidth === 0) continue;
    observer.unobserve(target);
    if (target.scrollWidth <= target.clientWidth) continue;
    const scale = (target.clientWidth - 1) / target.scrollWidth;
    // In a row that shares out its width, smaller text would be given less of it.
    target.style.setProperty('min-width', `${target.clientWidth}px`);
    target.style.setProperty('font-size', `${scale * parseFloat(getComputedStyle(target).fontSize)}px`, 'important');
  }
});

/** Browsers have nothing like `adjustsFontSizeToFit`. */
export function FittedText(props: TextProps): ReactElement {
  const ref = useRef<NativeText>(null);
  useLayoutEffect(() => {
    const element: unknown = ref.current;
    if (!(element instanceof HTMLElement)) return;
    observer.observe(element);
    return () => {
      observer.unobserve(element);
      for (const property of ['font-size', 'min-width']) element.style.removeProperty(property);
    };
  }, [props.children]);
  return <Text ref={ref} numberOfLines={1} {...props} />;
}
