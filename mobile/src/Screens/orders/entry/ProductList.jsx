import { useEffect, useMemo, useRef, useState } from "react";
import { Fill } from "../../../Components/Fill.jsx";
import { SyncedList } from "../../../Components/SyncedList.jsx";

// FlashList computes a layout for every item of `data`, which is slow for a whole catalogue.
const ROWS_PER_PAGE = 250;

/** Scrolls the least distance that shows the bottom of the row at `index`. */
const revealRow = (list, index, viewportHeight) => {
    const layout = list.getLayout(index);
    if (!layout) {
        return;
    }
    const offset = list.getFirstItemOffset() + layout.y + layout.height - viewportHeight;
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
    const [viewportHeight, setViewportHeight] = useState(0);
    const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
    const loadedRows = useMemo(() => rows.slice(0, rowLimit), [rows, rowLimit]);
    const activeIndex = loadedRows.findIndex(row => row.id === activeProductId);

    useEffect(() => {
        if (activeIndex !== -1 && viewportHeight > 0) {
            revealRow(listRef.current, activeIndex, viewportHeight);
        }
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
