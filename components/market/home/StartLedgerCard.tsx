import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openTradeForm } from '@/components/links';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ItemLine } from '@/components/ui/ItemLine';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { space } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';

export function StartLedgerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ItemLine
        tileIcon={{ icon: 'book-open', tone: 'accent' }}
        title={t('ledger.empty.title')}
        detail={t('home.startLedger')}
      />
      <ButtonRow>
        <GuestSignInButton />
        <Button label={t('ledger.addFirstTrade')} onPress={openTradeForm} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m },
});
