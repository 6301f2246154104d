import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { portfolioPath } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { ContentMenu } from '@/components/community/ContentMenu';
import { Byline } from '@/components/community/people/Byline';
import { Notice } from '@/components/ui/Notice';
import { TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { activePeriodText, portfolioName } from '../figures';
import { audienceText, StatusTag } from '../StatusTag';

export function PortfolioHeading({ view: { record, portfolio, isMine } }: { view: PortfolioView }): ReactElement {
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
      <Byline uid={record.ownerId} detail={`${activePeriodText(t, record)} · ${audienceText(t, record)}`}>
        {record.isPublic && !isMine && (
          <ContentMenu
            target={{ kind: 'portfolio', path: portfolioPath(record), authorId: record.ownerId }}
            isHidden={record.isHidden}
          />
        )}
      </Byline>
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
