import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { accountTargetOf, type AccountTarget } from '@/core/ledger/target/target';
import { portfolioKey } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useFollowedPortfolios } from '@/hooks/portfolios/usePortfolios';
import { setAccountTarget } from '@/stores/ledger/target';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { Sheet } from '@/components/onDemand';
import { afterFeesText, portfolioName } from '@/components/portfolios/figures';
import { MoreButton } from '@/components/portfolios/lists/PortfolioList';
import { Button } from '@/components/ui/Button';
import { ErrorText, Field } from '@/components/ui/forms/Field';
import { Menu, MenuRow } from '@/components/ui/Menu';

export function ChooseTargetSheet({ account, onClose }: { account: LedgerAccount; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const followed = useFollowedPortfolios();
  const setting = useWrite((user, target: AccountTarget | null) => setAccountTarget(user, account, target), {
    showsError: true,
    onDone: onClose,
  });
  const leaveFor = (href: Href) => (): void => {
    onClose();
    router.push(href);
  };
  return (
    <Sheet title={t('target.choose')} onClose={onClose}>
      <Menu>
        <MenuRow
          icon="pie-chart"
          label={t('target.ownMix')}
          onPress={leaveFor({ pathname: '/ledger/target-mix', params: { account: account.id } })}
        />
      </Menu>
      <Field label={t('target.followed')}>
        {!followed.data && <DataPlaceholder source={followed} skeleton={['control']} />}
        <Menu>
          {followed.data?.docs
            .filter(({ status }) => status === 'live')
            .map((record) => (
              <MenuRow
                key={portfolioKey(record)}
                icon={portfolioKey(record) === account.targetPortfolio ? 'check-circle' : 'circle'}
                label={portfolioName(t, record)}
                detail={afterFeesText(t, record.returnAfterFees)}
                onPress={() => setting.run({ portfolioKey: portfolioKey(record) })}
              />
            ))}
          <MenuRow
            icon="compass"
            label={t('portfolios.discoverAction')}
            onPress={leaveFor('/portfolios?list=discover')}
          />
        </Menu>
        {followed.data?.hasMore && <MoreButton list={followed.data} />}
      </Field>
      <ErrorText>{setting.errorText}</ErrorText>
      {accountTargetOf(account) && (
        <Button look="danger" label={t('target.remove')} onPress={() => setting.run(null)} />
      )}
    </Sheet>
  );
}
