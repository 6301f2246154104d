import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWhole } from '@/core/format';
import type { InstitutionSummary } from '@/core/research/institution';
import { useInstitutions } from '@/hooks/useInstitutions';
import { DataFrame } from '../frame/DataFrame';
import { Card } from '../ui/Card';
import { EndFigure } from '../ui/Facts';
import { ItemLine } from '../ui/ItemLine';
import { LIST_BONES } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function InstitutionList(): ReactElement {
  const { t } = useTranslation();
  const render = ({ id, name, reportDate, stockCount }: InstitutionSummary): ReactElement => (
    <Card onPress={() => router.push({ pathname: '/institution/[id]', params: { id } })}>
      <ItemLine
        emblem={{ icon: 'briefcase', tone: 'information' }}
        title={name}
        detail={reportDate ? t('stocks.reported', { date: reportDate }) : t('institutions.noReport')}
      >
        <EndFigure label={t('institutions.stocks')} text={formatWhole(reportDate ? stockCount : null)} />
      </ItemLine>
    </Card>
  );
  return (
    <DataFrame source={useInstitutions()} bones={LIST_BONES} rows={{ of: (all) => all, keyOf: ({ id }) => id, render }}>
      {() => (
        <Text kind="note" tone="faint">
          {t('institutions.note')}
        </Text>
      )}
    </DataFrame>
  );
}
