import { useState } from "react";
import { RowTable } from "../../Components/table/RowTable.jsx";
import { TableFooter } from "../../Components/table/TableFooter.jsx";

const PAGE_SIZE = 25;

/** Pages `rows` that are already loaded. `children` go in the footer. */
export const PagedRowTable = ({ rows, children, ...tableProps }) => {
    const [page, setPage] = useState(1);
    return (
        <div>
            <RowTable {...tableProps} rows={rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)} />
            {rows.length > PAGE_SIZE && (
                <TableFooter
                    page={page}
                    pageSize={PAGE_SIZE}
                    totalCount={rows.length}
                    onPageChange={setPage}
                >
                    {children}
                </TableFooter>
            )}
        </div>
    );
};
