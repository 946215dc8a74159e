import { useEffect, useMemo, useRef, useState } from "react";
import { Fill } from "../../../Components/Fill.jsx";
import { SyncedList } from "../../../Components/SyncedList.jsx";

// FlashList computes a layout for every item of `data`, which is slow for a whole catalogue.
const ROWS_PER_PAGE = 250;

/** Scrolls down until the row at `index` and, as far as they fit, `extraHeight` dp below it show. */
const revealRow = (list, { index, viewportHeight, extraHeight }) => {
    const layout = list.getLayout(index);
    if (!layout) {
        return;
    }
    const spareHeight = Math.max(0, viewportHeight - layout.height);
    const bottom =
        list.getFirstItemOffset() + layout.y + layout.height + Math.min(extraHeight, spareHeight);
    const offset = bottom - viewportHeight;
    if (offset > list.getAbsoluteLastScrollOffset()) {
        list.scrollToOffset({ offset, animated: true });
    }
};

/** Keeps the steppers of the active row above the footer and the keyboard. */
export const ProductList = ({
    rows,
    listKey,
    activeProductId,
    renderRow,
    header,
    footer,
    emptyState,
}) => {
    const listRef = useRef(null);
    const previousIndexRef = useRef(-1);
    const [viewportHeight, setViewportHeight] = useState(0);
    const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
    const loadedRows = useMemo(() => rows.slice(0, rowLimit), [rows, rowLimit]);
    const activeIndex = loadedRows.findIndex(row => row.id === activeProductId);

    useEffect(() => {
        const isNewlyActive = activeIndex !== previousIndexRef.current;
        previousIndexRef.current = activeIndex;
        if (activeIndex === -1 || viewportHeight === 0) {
            return;
        }
        // Showing the next row too lets the salesperson add one product after another without scrolling.
        const nextRowHeight = listRef.current.getLayout(activeIndex + 1)?.height ?? 0;
        revealRow(listRef.current, {
            index: activeIndex,
            viewportHeight,
            extraHeight: isNewlyActive ? nextRowHeight : 0,
        });
    }, [activeIndex, viewportHeight]);

    const loadNextPage = () => {
        if (rowLimit < rows.length) {
            setRowLimit(rowLimit + ROWS_PER_PAGE);
        }
    };

    return (
        <Fill onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
            <SyncedList
                ref={listRef}
                data={loadedRows}
                filterKey={listKey}
                renderItem={renderRow}
                onEndReached={loadNextPage}
                onEndReachedThreshold={4}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                emptyState={
                    <>
                        {header}
                        {emptyState}
                    </>
                }
            />
        </Fill>
    );
};
