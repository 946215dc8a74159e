import { Divider, Paper, Text } from "@mantine/core";
import { mdiArrowLeft } from "@mdi/js";
import { useFormikContext } from "formik";
import { PhonePreview } from "../../Components/PhonePreview.jsx";
import { useDates } from "../../Hooks/useDates.js";

export const NewsPreview = () => {
    const { title, body, publish_date } = useFormikContext().values;
    const { formatLongDate } = useDates();
    return (
        <PhonePreview title="News" headerIcon={mdiArrowLeft}>
            <Paper radius="lg" shadow="xs" p="md">
                <Text size="sm" c="dimmed">
                    {formatLongDate(publish_date)}
                </Text>
                <Text fz={20} fw={600} lh={1.35} mt={4} c={title ? undefined : "dimmed"}>
                    {title || "Your title"}
                </Text>
                <Divider my="sm" />
                <Text size="lg" c={body ? undefined : "dimmed"} style={{ whiteSpace: "pre-wrap" }}>
                    {body.trim() || "Your message appears here."}
                </Text>
            </Paper>
        </PhonePreview>
    );
};
