import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { linkOf } from '@/core/portfolio/backtestEntry';
import { mixOf, type Portfolio } from '@/core/portfolio/portfolio';
import { MixBar, MixLegend } from '../charts/MixBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ItemLine } from '../ui/ItemLine';

interface DraftCardProps {
  draft: Portfolio<number>;
  nameOf: (fundCode: string) => string;
  onDelete: () => void;
}

export function DraftCard({ draft: { name, target, backtest }, nameOf, onDelete }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const mix = mixOf(target);
  const { from, to, rebalance } = backtest;
  return (
    <Card>
      <ItemLine
        emblem={{ icon: 'bookmark', tone: 'paid' }}
        title={name}
        detail={t(`backtest.settings.${rebalance}`, { from, to })}
      >
        <IconButton look="plain" icon="trash-2" label={t('drafts.delete', { name })} onPress={onDelete} />
      </ItemLine>
      <MixBar mix={mix} />
      <MixLegend mix={mix} nameOf={nameOf} />
      <Button
        look="outlined"
        label={t('drafts.open')}
        onPress={() => router.push({ pathname: '/backtest/result', params: linkOf({ mix, ...backtest }) })}
      />
    </Card>
  );
}
