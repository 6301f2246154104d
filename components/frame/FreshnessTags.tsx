import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Freshness } from '@/hooks/useScreenData';
import { Tag, TagRow } from '../ui/Tag';

const LOOKS = {
  current: { icon: 'clock', tone: 'supporting' },
  delayed: { icon: 'alert-triangle', tone: 'warning' },
  offline: { icon: 'wifi-off', tone: 'warning' },
} as const;

export function FreshnessTags({
  freshness: { state, asOf, label },
  children,
}: {
  freshness: Freshness;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const words = [state !== 'current' && t(`frame.${state}`), asOf && t('frame.asOf', { time: asOf })].filter(Boolean);
  return (
    <TagRow>
      {words.length > 0 && <Tag {...LOOKS[state]} label={words.join(' · ')} />}
      {!!label && <Tag tone="information" label={label} />}
      {children}
    </TagRow>
  );
}
