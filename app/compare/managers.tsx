import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/funds/compare/CompareScreen';
import { ManagerComparisonTable } from '@/components/funds/compare/ManagerComparisonTable';
import { useManagers } from '@/hooks/funds/useManagers';
import { useTrays } from '@/stores/funds/trays';

export default function CompareManagersRoute(): ReactElement {
  const source = useManagers(useTrays((trays) => trays.managers).map(({ id }) => id));
  const companyOf = (id: string): string | null | undefined =>
    source.data?.managers.find((manager) => manager.id === id)?.company;
  return (
    <CompareScreen kind="managers" source={source} detailOf={companyOf}>
      {(managers) => <ManagerComparisonTable {...managers} />}
    </CompareScreen>
  );
}
