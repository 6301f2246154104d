import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { linkOf } from '@/core/portfolios/backtest/backtestEntry';
import { mixOf, portfolioKey, type Portfolio } from '@/core/portfolios/portfolio';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ItemLine } from '@/components/ui/ItemLine';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useTranslation } from '@/hooks/common/useTranslation';
import { portfolioHref } from '../links';

interface DraftCardProps {
  draft: Portfolio<number>;
  nameOf: (fundCode: string) => string;
  onPublish: () => void;
  onDelete: () => void;
}

export function DraftCard({ draft, nameOf, onPublish, onDelete }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, target, backtest } = draft;
  const mix = mixOf(target);
  return (
    <Card>
      <ItemLine tileIcon={{ icon: 'bookmark', tone: 'paid' }} title={name} detail={t('portfolio.status.draft')}>
        <IconButton look="plain" icon="trash-2" label={t('drafts.delete', { name })} onPress={onDelete} />
      </ItemLine>
      <MixBar mix={mix} />
      <MixLegend mix={mix} nameOf={nameOf} />
      <PillRow>
        <Pill
          icon="activity"
          label={t('drafts.open')}
          onPress={() =>
            router.push({
              pathname: '/backtest/result',
              params: { ...linkOf({ mix, ...backtest }), draft: portfolioKey(draft) },
            })
          }
        />
        <Pill icon="edit-2" label={t('drafts.edit')} onPress={() => router.push(portfolioHref(draft, '/edit'))} />
        <Pill
          icon="align-left"
          label={t('description.action')}
          onPress={() => router.push(portfolioHref(draft, '/describe'))}
        />
      </PillRow>
      <Button look="outlined" icon="flag" label={t('publish.title')} onPress={onPublish} />
    </Card>
  );
}
