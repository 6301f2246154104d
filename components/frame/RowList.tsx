import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { Fragment, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/scales';
import type { Rows } from './DataFrame';
import { Blocks, usePageProps } from './Screen';
import { WhileFocused } from './WhileFocused';

interface RowListProps<Data, Row> extends Pick<ScrollViewProps, 'refreshControl'> {
  data: Data;
  rows: Rows<Data, Row>;
  top: ReactNode;
  bottom: ReactNode;
}

const KEEP_TOP = { disabled: true };
/** A screenful in one pass. FlashList would otherwise draw and measure two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

/** The scrolling body of a data screen that has rows. */
export function RowList<Data, Row>({ data, rows, top, bottom, refreshControl }: RowListProps<Data, Row>): ReactElement {
  const pageProps = usePageProps();
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToTop(), [rows.query]);

  // FlashList draws no row until it has measured itself and placed them all, so the rows in view do not wait for it.
  const [showsAll, setShowsAll] = useState(rows.inViewCount === undefined);
  useEffect(() => {
    if (showsAll) return;
    const frame = requestAnimationFrame(() => setShowsAll(true));
    return () => cancelAnimationFrame(frame);
  }, [showsAll]);
  const { inViewCount = 0 } = rows;
  const allRows = rows.of(data);
  const laterRows = useMemo(() => (showsAll ? allRows.slice(inViewCount) : []), [allRows, inViewCount, showsAll]);

  const render = (row: Row, index: number): ReactElement => (
    <View style={styles.row}>{rows.render(row, data, index)}</View>
  );
  const header = (
    <>
      <Blocks>
        {top}
        {/* Ends the top with a gap, but only if it has anything in it. */}
        <View />
      </Blocks>
      {allRows.slice(0, inViewCount).map((row, index) => (
        <Fragment key={rows.keyOf(row)}>{render(row, index)}</Fragment>
      ))}
    </>
  );
  const rowProps = {
    data: laterRows,
    keyExtractor: rows.keyOf,
    renderItem: ({ item, index }: ListRenderItemInfo<Row>) => render(item, inViewCount + index),
    onEndReached: rows.onEnd,
  };
  return (
    <WhileFocused rows={rowProps}>
      {(shownRows) => (
        <FlashList
          {...pageProps}
          {...shownRows}
          ref={list}
          maintainVisibleContentPosition={KEEP_TOP}
          overrideProps={FIRST_DRAW}
          refreshControl={refreshControl}
          ListHeaderComponent={header}
          ListFooterComponent={<Blocks>{bottom}</Blocks>}
        />
      )}
    </WhileFocused>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.s },
});
