import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import type { ListedFund } from '@/core/funds/catalogue/families';
import type { NamedFund } from '@/core/funds/names';
import { openFund } from '../links';
import { Card } from '../ui/Card';
import { EndFigure, FactStrip } from '../ui/Facts';
import { percentChange, type Fact } from '../ui/figures';
import { ItemLine } from '../ui/ItemLine';
import { Tag, TagRow } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FUND_ICONS } from './icons';
import { OtherClasses } from './OtherClasses';
import { nameForRow } from './shortNames';

interface FundCardProps {
  fund: NamedFund;
  rank?: number;
  end?: ReactNode;
  /** Without it, a tap opens the fund. */
  onPick?: (fund: NamedFund) => void;
  children?: ReactNode;
}

function open({ code }: NamedFund): void {
  openFund(code);
}

function FundLine({ fund, rank, end }: Pick<FundCardProps, 'fund' | 'rank' | 'end'>): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = FUND_ICONS[fund.type];
  return (
    <ItemLine
      tileIcon={{ icon: rank ?? icon, tone }}
      title={nameForRow(fund.name)}
      detail={`${fund.code} · ${t(`fundType.${fund.type}`)}`}
    >
      {end}
    </ItemLine>
  );
}

export function FundCard({ onPick = open, children, ...line }: FundCardProps): ReactElement {
  return (
    <Card onPress={() => onPick(line.fund)}>
      <FundLine {...line} />
      {children}
    </Card>
  );
}

interface FundRowProps extends Pick<FundCardProps, 'rank' | 'onPick'> {
  fund: ListedFund;
  /** A fund whose figures end before it says when they do. */
  marketDate: string | null;
  /** The one-year return, unless given. */
  figure?: Fact;
  more?: readonly Fact[];
}

/** A family in a list: one share class with its figures, and a way to each of the others. */
export function FundRow({ fund, rank, marketDate, figure, more = [], onPick = open }: FundRowProps): ReactElement {
  const { t } = useTranslation();
  const hasOtherClasses = fund.otherClasses.length > 0;
  const end = (
    <>
      <EndFigure {...(figure ?? { label: t('period.1y'), ...percentChange(fund.return1y) })} />
      {fund.navDate !== null && fund.navDate < (marketDate ?? '') && (
        <Text kind="fine" tone="faint">
          {t('funds.upTo', { date: fund.navDate })}
        </Text>
      )}
    </>
  );
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPick(fund)} style={[styles.shownClass, hasOtherClasses && styles.aboveOthers]}>
        <FundLine fund={fund} rank={rank} end={end} />
        {(fund.isSilent || fund.isBeforeLaunch) && (
          <TagRow>
            <Tag
              tone={fund.isSilent ? 'warning' : 'information'}
              label={t(fund.isSilent ? 'funds.silent' : 'funds.beforeLaunch')}
            />
          </TagRow>
        )}
        {more.length > 0 && <FactStrip facts={more} />}
      </Touchable>
      {hasOtherClasses && <OtherClasses classes={fund.otherClasses} onPick={onPick} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  shownClass: { gap: space.m, padding: space.gutter },
  aboveOthers: { paddingBottom: 0 },
});
