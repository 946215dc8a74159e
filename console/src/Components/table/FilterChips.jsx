import { Button, Flex } from "@mantine/core";
import { formatNumber } from "@sambang/domain/formats";

/** One of `options`, each `{ value, label, count? }`, is pressed. `label` names the group. */
export const FilterChips = ({ label, options, value, onChange }) => (
    <Flex role="group" aria-label={label} wrap="wrap" gap={{ base: 4, xs: "xs" }}>
        {options.map(option => {
            const isSelected = option.value === value;
            return (
                <Button
                    key={option.value}
                    aria-pressed={isSelected}
                    variant={isSelected ? "filled" : "light"}
                    color={isSelected ? "blue" : "gray"}
                    size="sm"
                    radius="xl"
                    miw={44}
                    px={{ base: "xs", xs: "sm" }}
                    fw={500}
                    onClick={() => onChange(option.value)}
                >
                    {option.count > 0
                        ? `${option.label} ${formatNumber(option.count)}`
                        : option.label}
                </Button>
            );
        })}
    </Flex>
);
