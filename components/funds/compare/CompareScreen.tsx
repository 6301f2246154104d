import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTrays, type TrayKind } from '@/stores/funds/trays';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { FundPicker, ManagerPicker } from '@/components/onDemand';
import { useTrayWrites } from '@/hooks/funds/useTrayWrites';
import { ComparedList } from './ComparedList';

interface CompareScreenProps<Data> {
  kind: TrayKind;
  source: ScreenData<Data | null>;
  detailOf: (id: string) => string | null | undefined;
  children: (data: Data) => ReactElement;
}

/** The line-up stays in view while the figures load or fail, so that it can always be changed. */
export function CompareScreen<Data>({ kind, source, detailOf, children }: CompareScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  const count = useTrays((trays) => trays[kind].length);
  const [isPicking, setIsPicking] = useState(false);
  const pick = useTrayWrites(kind).add;
  const close = (): void => setIsPicking(false);
  return (
    <Screen header={<BackHeader title={t(`compare.${kind}.title`)} parent="/funds" />}>
      <DataFrame source={{ ...source, data: { compared: source.data } }}>
        {({ compared }) => (
          <>
            <ComparedList kind={kind} detailOf={detailOf} onAdd={() => setIsPicking(true)} />
            {count >= 2 &&
              (compared ? (
                children(compared)
              ) : (
                <DataPlaceholder source={source} skeleton={['chart', 'control', 'card']} />
              ))}
          </>
        )}
      </DataFrame>
      {isPicking &&
        (kind === 'funds' ? (
          <FundPicker onPick={({ code, name }) => pick({ id: code, name })} onClose={close} />
        ) : (
          <ManagerPicker onPick={pick} onClose={close} />
        ))}
    </Screen>
  );
}
