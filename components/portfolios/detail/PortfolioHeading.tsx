import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { Byline } from '@/components/community/people/Byline';
import { Notice } from '@/components/ui/Notice';
import { TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { activePeriodText, portfolioName } from '../figures';
import { audienceText, StatusTag } from '../StatusTag';

export function PortfolioHeading({ view: { record, portfolio } }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const reason = portfolio?.hiddenReason;
  return (
    <View style={styles.heading}>
      <TagRow>
        <Text role="heading" kind="feature" style={styles.name}>
          {portfolioName(t, portfolio ?? record)}
        </Text>
        <StatusTag record={record} />
      </TagRow>
      <Byline uid={record.ownerId} detail={`${activePeriodText(t, record)} · ${audienceText(t, record)}`} />
      {record.isHidden && (
        <Notice tone="warning" text={reason ? t('portfolio.hidden.because', { reason }) : t('portfolio.hidden.body')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  name: { flexShrink: 1 },
});
