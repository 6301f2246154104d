import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SessionShelf } from '@/components/learning/live/SessionShelf';
import { Choice } from '@/components/ui/forms/Choice';
import { keysOf } from '@/core/common/collections/records';
import { LIVE_SHELVES, type LiveShelf } from '@/hooks/learning/useLive';

export default function LiveRoute(): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<LiveShelf>('schedule');
  const header = (
    <>
      <BackHeader title={t('live.title')} parent="/circles" />
      <Choice
        label={t('live.title')}
        options={keysOf(LIVE_SHELVES)}
        labelOf={(each) => t(`live.shelf.${each}`)}
        value={shelf}
        onChange={setShelf}
      />
    </>
  );
  return (
    <Screen header={header}>
      <SessionShelf key={shelf} shelf={shelf} />
    </Screen>
  );
}
