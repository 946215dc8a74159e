import { Group, Title } from "@mantine/core";
import { Card } from "../../Components/Card.jsx";
import { FilterChips } from "../../Components/table/FilterChips.jsx";

export const SheetChoice = ({ sheets, value, onChange }) => (
    <Card py="sm">
        <Group>
            <Title order={2}>Sheet</Title>
            <FilterChips
                label="Sheet"
                options={sheets.map(name => ({ value: name, label: name }))}
                value={value}
                onChange={onChange}
            />
        </Group>
    </Card>
);
