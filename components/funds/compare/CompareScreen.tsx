import { useState, type ReactElement } from 'react';
import { MAX_COMPARED } from '@/core/funds/comparison';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Tray } from '@/hooks/funds/useTray';
import { toast } from '@/lib/common/toast';
import type { TrayKind } from '@/stores/funds/trays';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { openFund, openManager } from '@/components/links';
import { FundPicker, ManagerPicker } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Prompt } from '@/components/ui/Prompt';
import { ComparedColumns } from './ComparedColumns';

interface CompareScreenProps<Data> {
  kind: TrayKind;
  tray: Tray;
  source: ScreenData<Data | null>;
  detailOf: (id: string) => string | null | undefined;
  children: (data: Data) => ReactElement;
}

/** The names stay in view while the figures scroll, load or fail, so that they can always be read and changed. */
export function CompareScreen<Data>({
  kind,
  tray,
  source,
  detailOf,
  children,
}: CompareScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const count = tray.items.length;
  const close = (): void => setIsPicking(false);
  const add = {
    icon: 'plus',
    label: t(`compare.${kind}.add`),
    onPress: (): void => (count < MAX_COMPARED ? setIsPicking(true) : toast(t('compare.full'), 'error')),
  } as const;
  const header = (
    <>
      <BackHeader title={t(`compare.${kind}.title`)} parent="/funds">
        {count >= 2 && <IconButton {...add} />}
      </BackHeader>
      {count > 0 && (
        <ComparedColumns tray={tray} detailOf={detailOf} onOpen={kind === 'funds' ? openFund : openManager} />
      )}
    </>
  );
  return (
    <Screen header={header}>
      {count >= 2 ? (
        <DataFrame
          source={source}
          skeleton={['chart', 'control', 'card']}
          absent={<Prompt picture="search" title={t('compare.unknown.title')} body={t('compare.unknown.body')} />}
        >
          {children}
        </DataFrame>
      ) : (
        <Page>
          <Prompt
            picture="columns"
            title={t(count === 0 ? 'compare.none' : 'compare.oneMore')}
            body={t(`compare.${kind}.needTwo`)}
          >
            <Button {...add} />
          </Prompt>
        </Page>
      )}
      {isPicking &&
        (kind === 'funds' ? (
          <FundPicker onPick={({ code, name }) => tray.add({ id: code, name })} onClose={close} />
        ) : (
          <ManagerPicker onPick={tray.add} onClose={close} />
        ))}
    </Screen>
  );
}
