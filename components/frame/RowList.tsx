import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, use, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/scales';
import type { Rows } from './DataFrame';
import { Blocks, usePageProps } from './Screen';
import { WasOpenedContext } from './wasOpened';

interface RowListProps<Data, Row> extends Pick<ScrollViewProps, 'refreshControl'> {
  data: Data;
  rows: Rows<Data, Row>;
  top: ReactNode;
  bottom: ReactNode;
}

type ListedRows<Row> = Pick<FlashListProps<Row>, 'data' | 'keyExtractor' | 'renderItem'>;

const KEEP_TOP = { disabled: true };
/** A screenful in one pass. FlashList would otherwise draw and measure two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };
const NO_ROWS = { data: [], renderItem: null };

function rowElement<Data, Row>(data: Data, rows: Rows<Data, Row>, row: Row, index: number): ReactElement {
  return <View style={styles.row}>{rows.render(row, data, index)}</View>;
}

/** The rows that FlashList draws. Where others fill the first screenful, these are drawn, and changed, a frame later. */
function useListedRows<Data, Row>(data: Data, rows: Rows<Data, Row>, allRows: readonly Row[]): ListedRows<Row> {
  const { inViewCount = 0 } = rows;
  const laterRows = useMemo(() => allRows.slice(inViewCount), [allRows, inViewCount]);
  const listed = useMemo(
    (): ListedRows<Row> => ({
      data: laterRows,
      keyExtractor: rows.keyOf,
      renderItem: ({ item, index }) => rowElement(data, rows, item, inViewCount + index),
    }),
    [data, rows, laterRows, inViewCount],
  );

  const isLate = rows.inViewCount !== undefined;
  const wasOpened = use(WasOpenedContext);
  const [late, setLate] = useState<ListedRows<Row>>(NO_ROWS);
  useEffect(() => {
    if (!isLate || !wasOpened) return;
    const frame = requestAnimationFrame(() => setLate(listed));
    return () => cancelAnimationFrame(frame);
  }, [isLate, wasOpened, listed]);
  return isLate ? late : listed;
}

/** The scrolling body of a data screen that has rows. */
export function RowList<Data, Row>({ data, rows, top, bottom, refreshControl }: RowListProps<Data, Row>): ReactElement {
  const pageProps = usePageProps();
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToTop(), [rows.query]);
  const allRows = useMemo(() => rows.of(data), [data, rows]);
  const listedRows = useListedRows(data, rows, allRows);

  // FlashList draws no row until it has measured itself and placed them all, so the rows in view do not wait for it.
  const rowsInView = allRows.slice(0, rows.inViewCount ?? 0);
  const header = (
    <>
      <Blocks>
        {top}
        {/* Ends the top with a gap, but only if it has anything in it. */}
        <View />
      </Blocks>
      {rowsInView.map((row, index) => (
        <Fragment key={rows.keyOf(row)}>{rowElement(data, rows, row, index)}</Fragment>
      ))}
    </>
  );
  return (
    <FlashList
      {...pageProps}
      {...listedRows}
      ref={list}
      onEndReached={rows.onEnd}
      maintainVisibleContentPosition={KEEP_TOP}
      overrideProps={FIRST_DRAW}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={<Blocks>{bottom}</Blocks>}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.s },
});
