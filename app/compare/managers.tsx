import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/funds/compare/CompareScreen';
import { ManagerComparisonTable } from '@/components/funds/compare/ManagerComparisonTable';
import { useManagers } from '@/hooks/funds/useManagers';
import { useTray } from '@/hooks/funds/useTray';

export default function CompareManagersRoute(): ReactElement {
  const tray = useTray('managers');
  const source = useManagers(tray.items.map(({ id }) => id));
  const companyOf = (id: string): string | null | undefined =>
    source.data?.managers.find((manager) => manager.id === id)?.company;
  return (
    <CompareScreen kind="managers" tray={tray} source={source} detailOf={companyOf}>
      {(managers) => <ManagerComparisonTable {...managers} />}
    </CompareScreen>
  );
}
