import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/scales';
import type { Freshness } from '@/hooks/common/useScreenData';
import { Tag, TagRow } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface FreshnessTagsProps {
  freshness: Freshness;
  isRefreshing: boolean;
  /** A tap on the time refreshes too, since neither a browser nor a screen reader can pull. */
  onRefresh: () => void;
  children?: ReactNode;
}

const LOOKS = {
  current: { icon: 'clock', tone: 'supporting' },
  delayed: { icon: 'alert-triangle', tone: 'warning' },
  offline: { icon: 'wifi-off', tone: 'warning' },
} as const;

export function FreshnessTags({
  freshness: { state, asOf, label },
  isRefreshing,
  onRefresh,
  children,
}: FreshnessTagsProps): ReactElement | null {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[state];
  const status = [state !== 'current' && t(`frame.${state}`), asOf && t('frame.asOf', { time: asOf })]
    .filter(Boolean)
    .join(' · ');
  if (status === '' && !label && !children) return null;
  return (
    <TagRow>
      {status !== '' && (
        <Touchable aria-label={t('frame.refresh', { status })} onPress={onRefresh} style={styles.target}>
          <Tag icon={isRefreshing ? 'refresh-cw' : icon} tone={tone} label={status} />
        </Touchable>
      )}
      {!!label && <Tag tone="information" label={label} />}
      {children}
    </TagRow>
  );
}

const styles = StyleSheet.create({
  // The target is taller than the tag, and takes no more room than it.
  target: {
    maxWidth: '100%',
    marginVertical: (space.section - size.target) / 2,
    paddingVertical: (size.target - space.section) / 2,
  },
});
