import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { useAsyncAction } from '@/hooks/common/useAsyncAction';
import { usePalette } from '@/hooks/common/usePalette';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { SkeletonShape } from '../ui/Skeleton';
import { FinePrint } from '../ui/Text';
import { BelowTheFold } from './BelowTheFold';
import { DataPlaceholder } from './DataPlaceholder';
import { FreshnessLine } from './FreshnessLine';
import { NoDataYet } from './NoDataYet';
import { RowList } from './RowList';
import { Page } from './Screen';

export interface Rows<Data, Row> {
  of: (data: Data) => readonly Row[];
  keyOf: (row: Row) => string;
  render: (row: Row, data: Data, index: number) => ReactElement;
  onEnd?: () => void;
  /** The search or filter behind the rows. When it changes, the list scrolls to its top. */
  query?: string;
  /** How many rows the first screenful has. The others are then drawn a frame later. Not for a list with `onEnd`. */
  inViewCount?: number;
}

interface DataFrameProps<Data, Row> {
  source: ScreenData<Data | null>;
  /** The shape to show while there is no data. */
  skeleton?: readonly SkeletonShape[];
  /** What to show when the server has no such data. */
  absent?: ReactNode;
  /** More to say beside the as-of time, such as the state of the sync. */
  tags?: ReactNode;
  /** Leaves out the disclaimer. */
  hasNoFigures?: boolean;
  /** A virtualised list under the content. Never change it in a deferred render: FlashList throws if one yields. */
  rows?: Rows<Data, Row>;
  /** What comes after the rows. */
  after?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** The body of every data screen: its as-of time, its loading and failed states, pull to refresh and the disclaimer. */
export function DataFrame<Data, Row>({
  source,
  skeleton = [],
  absent = <NoDataYet />,
  tags,
  hasNoFigures,
  rows,
  after,
  children,
}: DataFrameProps<Data, Row>): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const refresh = useAsyncAction(source.refresh);
  const { data } = source;

  const refreshControl = (
    <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} tintColor={accent} colors={[accent]} />
  );
  const top = (
    <>
      <FreshnessLine freshness={source.freshness} isRefreshing={refresh.isBusy} onRefresh={refresh.run}>
        {tags}
      </FreshnessLine>
      {data === undefined ? (
        <DataPlaceholder source={source} skeleton={skeleton} />
      ) : data === null ? (
        absent
      ) : (
        children(data)
      )}
    </>
  );
  const bottom = (
    <>
      {data !== undefined && data !== null && after && <BelowTheFold>{after(data)}</BelowTheFold>}
      {!hasNoFigures && (
        <FinePrint align="center" style={styles.disclaimer}>
          {t('frame.disclaimer')}
        </FinePrint>
      )}
    </>
  );

  if (!rows || data === undefined || data === null) {
    return (
      <Page refreshControl={refreshControl}>
        {top}
        {bottom}
      </Page>
    );
  }
  return <RowList data={data} rows={rows} top={top} bottom={bottom} refreshControl={refreshControl} />;
}

const styles = StyleSheet.create({
  disclaimer: { paddingTop: space.s, paddingHorizontal: space.gutter },
});
