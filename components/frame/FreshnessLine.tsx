import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, textStyles } from '@/constants/scales';
import type { Freshness } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Tag } from '../ui/Tag';
import { FinePrint } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface FreshnessLineProps {
  freshness: Freshness;
  isRefreshing: boolean;
  /** A tap on the time refreshes too, since neither a browser nor a screen reader can pull. */
  onRefresh: () => void;
  children?: ReactNode;
}

const WARNING_ICONS = { delayed: 'alert-triangle', offline: 'wifi-off' } as const;

/** The as-of time in fine print. It becomes a tag only when the data is delayed or the device is offline. */
export function FreshnessLine({
  freshness: { state, asOf, label },
  isRefreshing,
  onRefresh,
  children,
}: FreshnessLineProps): ReactElement | null {
  const { t } = useTranslation();
  const status = [state !== 'current' && t(`frame.${state}`), asOf && t('frame.asOf', { time: asOf })]
    .filter(Boolean)
    .join(' · ');
  if (status === '' && !label && !children) return null;
  return (
    <View style={styles.line}>
      {status !== '' && (
        <Touchable
          aria-label={t('frame.refresh', { status })}
          disabled={isRefreshing}
          onPress={onRefresh}
          style={styles.target}
        >
          {state === 'current' ? (
            <FinePrint>{status}</FinePrint>
          ) : (
            <Tag icon={WARNING_ICONS[state]} tone="warning" label={status} />
          )}
        </Touchable>
      )}
      {!!label && <FinePrint tone="information">{label}</FinePrint>}
      {children}
    </View>
  );
}

const TARGET_OVERHANG = (size.target - textStyles.fine.lineHeight) / 2;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s, marginBottom: -space.s },
  // The target is taller than the text, but takes no more room than it.
  target: { maxWidth: '100%', marginVertical: -TARGET_OVERHANG, paddingVertical: TARGET_OVERHANG },
});
