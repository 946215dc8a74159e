import { Group, Skeleton } from "@mantine/core";

const COLUMN_FLEX_VALUES = [2, 5, 3, 1];

export const SkeletonRows = ({ rowCount = 8 }) => (
    <div role="status" aria-label="Loading">
        {Array.from({ length: rowCount }, (_, rowIndex) => (
            <Group key={rowIndex} h={43} gap="lg" wrap="nowrap">
                {COLUMN_FLEX_VALUES.map(flex => (
                    <Skeleton key={flex} flex={flex} height={12} />
                ))}
            </Group>
        ))}
    </div>
);
