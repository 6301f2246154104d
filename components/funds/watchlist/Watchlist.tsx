import { useState, type ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { Prompt } from '@/components/ui/Prompt';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { groupsOf, sortWatched, type WatchEntry } from '@/core/funds/watchlist';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFundNames } from '@/hooks/funds/useFundNames';
import { useWatchlist } from '@/hooks/funds/useWatchlist';
import { useSettings } from '@/stores/user/settings';
import { AddFundButton } from './AddFundButton';
import { GroupSheet, UnwatchButton } from './GroupSheet';
import { WatchedRow } from './WatchedRow';
import { WatchlistHeadings } from './WatchlistHeadings';

const ALL = '';

export function Watchlist(): ReactElement {
  const { t } = useTranslation();
  const source = useWatchlist();
  const order = useSettings((settings) => settings.watchlistOrder);
  const [chosenGroup, setChosenGroup] = useState(ALL);
  const [editedFund, setEditedFund] = useState<WatchEntry | null>(null);
  const [editedGroup, setEditedGroup] = useState<WatchEntry[] | null>(null);
  // 0.2.1 stored no names, so offline the catalogue is the only place to find them.
  const nameOf = useFundNames(source.hasFailed && !!source.data?.some(({ name }) => name === null));
  const funds = source.data?.map((fund) => ({ ...fund, name: fund.name ?? nameOf(fund.code) })) ?? [];
  const groups = groupsOf(funds);
  const group = groups.find((each) => each === chosenGroup);
  const rows = sortWatched(group ? funds.filter((fund) => fund.group === group) : funds, order);

  const header = (
    <BackHeader title={t('watchlist.title')} parent="/funds">
      <AddFundButton isRound group={group} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <DataFrame
        source={source}
        skeleton={LIST_SKELETON}
        rows={{
          of: () => rows,
          keyOf: ({ code }) => code,
          render: (watched) => <WatchedRow watched={watched} onEdit={() => setEditedFund(watched)} />,
        }}
        after={() =>
          !!group && (
            <Button look="plain" icon="edit-2" label={t('watchlist.editGroup')} onPress={() => setEditedGroup(rows)} />
          )
        }
      >
        {() => (
          <>
            {groups.length > 0 && (
              <Choice
                look="chips"
                label={t('watchlist.groups')}
                options={[ALL, ...groups]}
                labelOf={(each) => each || t('watchlist.all')}
                value={group ?? ALL}
                onChange={setChosenGroup}
              />
            )}
            {funds.length > 0 ? (
              <WatchlistHeadings order={order} />
            ) : (
              <Prompt picture="star" title={t('watchlist.empty.title')} body={t('watchlist.empty.body')}>
                <AddFundButton />
                <GuestSignInButton />
              </Prompt>
            )}
          </>
        )}
      </DataFrame>
      {editedFund && (
        <GroupSheet
          title={editedFund.name ?? editedFund.code}
          entries={[editedFund]}
          groups={groups}
          onClose={() => setEditedFund(null)}
        >
          <UnwatchButton code={editedFund.code} onDone={() => setEditedFund(null)} />
        </GroupSheet>
      )}
      {editedGroup && (
        <GroupSheet
          title={t('watchlist.editGroup')}
          entries={editedGroup}
          groups={groups}
          onSaved={setChosenGroup}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </Screen>
  );
}
