import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatWhole } from '@/core/common/format';
import type { InstitutionSummary } from '@/core/funds/stocks/institution';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useInstitutions } from '@/hooks/funds/useInstitutions';
import { DataFrame } from '@/components/frame/DataFrame';
import { Card } from '@/components/ui/Card';
import { EndFigure } from '@/components/ui/figures/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';

export function InstitutionList(): ReactElement {
  const { t } = useTranslation();
  const render = ({ id, name, reportDate, stockCount }: InstitutionSummary): ReactElement => (
    <Card onPress={() => router.push({ pathname: '/institution/[id]', params: { id } })}>
      <ItemLine
        tileIcon={{ icon: 'briefcase', tone: 'information' }}
        title={name}
        detail={reportDate ? t('stocks.reported', { date: reportDate }) : t('institutions.noReport')}
      >
        <EndFigure label={t('institutions.stocks')} text={formatWhole(reportDate ? stockCount : null)} />
      </ItemLine>
    </Card>
  );
  return (
    <DataFrame
      source={useInstitutions()}
      skeleton={LIST_SKELETON}
      rows={{ of: (all) => all, keyOf: ({ id }) => id, render }}
    >
      {() => (
        <Text kind="note" tone="faint">
          {t('institutions.note')}
        </Text>
      )}
    </DataFrame>
  );
}
