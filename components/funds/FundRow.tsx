import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import type { ListedFund } from '@/core/funds/catalogue/families';
import type { NamedFund } from '@/core/funds/names';
import { useTranslation } from '@/hooks/common/useTranslation';
import { openFund } from '../links';
import { Card } from '../ui/Card';
import { EndFigure } from '../ui/figures/Facts';
import { percentChange, type Fact } from '../ui/figures/figures';
import { ItemLine } from '../ui/ItemLine';
import { Tag, TagRow } from '../ui/Tag';
import { FinePrint, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FUND_ICONS } from './icons';
import { areLettered, OtherClasses, type OtherClass } from './OtherClasses';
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
  fund: NamedFund & Partial<Omit<ListedFund, 'otherClasses'>> & { otherClasses?: readonly OtherClass[] };
  /** A fund whose figures end before it says when they do. */
  marketDate?: string | null;
  /** The one-year return, unless given. */
  figure?: Fact;
  more?: readonly Fact[];
}

/** More buttons than this would leave the row's last line no room. */
const MAX_CORNER_CLASSES = 3;

/** A family in a list: one share class with its figures, and a way to each of the others. */
export function FundRow({ fund, rank, marketDate, figure, more = [], onPick = open }: FundRowProps): ReactElement {
  const { t } = useTranslation();
  const { otherClasses = [], navDate, return1y = null, isSilent, isBeforeLaunch } = fund;
  const cornerCount = otherClasses.length <= MAX_CORNER_CLASSES && areLettered(otherClasses) ? otherClasses.length : 0;
  const endsEarly = !!navDate && navDate < (marketDate ?? '');
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPick(fund)} style={styles.shownClass}>
        <FundLine
          fund={fund}
          rank={rank}
          end={<EndFigure {...(figure ?? { label: t('period.1y'), ...percentChange(return1y) })} />}
        />
        {(isSilent || isBeforeLaunch) && (
          <TagRow>
            <Tag
              tone={isSilent ? 'warning' : 'information'}
              label={t(isSilent ? 'funds.silent' : 'funds.beforeLaunch')}
            />
          </TagRow>
        )}
        {(more.length > 0 || endsEarly || cornerCount > 0) && (
          <View style={[styles.lastLine, { paddingRight: cornerCount * size.target }]}>
            {more.map(({ label, text, tone }) => (
              <FinePrint key={label} tone="supporting">
                {label}{' '}
                <Text kind="tag" tone={tone}>
                  {text}
                </Text>
              </FinePrint>
            ))}
            {endsEarly && <FinePrint>{t('funds.upTo', { date: navDate })}</FinePrint>}
            {more.length === 0 && cornerCount > 0 && (
              <FinePrint style={styles.cornerLabel}>{t('funds.otherClasses', { count: cornerCount })}</FinePrint>
            )}
          </View>
        )}
      </Touchable>
      {otherClasses.length > 0 && <OtherClasses classes={otherClasses} isInCorner={cornerCount > 0} onPick={onPick} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  shownClass: { gap: space.xs, paddingHorizontal: space.m, paddingVertical: space.s },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  cornerLabel: { marginLeft: 'auto' },
});
