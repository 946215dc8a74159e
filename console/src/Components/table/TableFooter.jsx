import { ActionIcon, Group, Text } from "@mantine/core";
import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import { formatNumber } from "@sambang/domain/formats";
import { PAGE_SIZE } from "../../Api/queries.js";
import { Icon } from "../Icon.jsx";
import classes from "./RowTable.module.css";

/** Paging controls. `children` are the summary opposite them. */
export const TableFooter = ({ page, pageSize = PAGE_SIZE, totalCount, onPageChange, children }) => {
    const firstRowNumber = (page - 1) * pageSize + 1;
    const lastRowNumber = Math.min(page * pageSize, totalCount);
    return (
        <Group justify="space-between" gap="xs" className={classes.footer}>
            <div>{children}</div>
            <Group gap={0} ml="auto">
                <Text size="xs" c="dimmed" mr="xs">
                    {`${formatNumber(firstRowNumber)}–${formatNumber(lastRowNumber)} of ${formatNumber(totalCount)}`}
                </Text>
                <ActionIcon
                    aria-label="Previous page"
                    disabled={page <= 1}
                    onClick={() => onPageChange(page - 1)}
                >
                    <Icon path={mdiChevronLeft} size={24} />
                </ActionIcon>
                <ActionIcon
                    aria-label="Next page"
                    disabled={lastRowNumber >= totalCount}
                    onClick={() => onPageChange(page + 1)}
                >
                    <Icon path={mdiChevronRight} size={24} />
                </ActionIcon>
            </Group>
        </Group>
    );
};
