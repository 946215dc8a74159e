import { Textarea } from "@mantine/core";
import { MAX_NEWS_BODY_LENGTH, MAX_NEWS_TITLE_LENGTH } from "@sambang/domain/limits";
import { NEWS_VISIBLE_DAYS } from "@sambang/domain/news";
import { newsCreateSchema } from "@sambang/domain/schemas/news";
import { saveRecord } from "../../Api/saveRecord.js";
import { CountedTextField } from "../../Components/forms/CountedTextField.jsx";
import { DateField } from "../../Components/forms/DateField.jsx";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { PREVIEW_DRAWER_WIDTH, PreviewLayout } from "../../Components/PhonePreview.jsx";
import { useDates } from "../../Hooks/useDates.js";
import { NewsPreview } from "./NewsPreview.jsx";

export const NewsDrawer = ({ news = {}, onClose }) => {
    const { getToday } = useDates();
    const { title = "", body = "", publish_date = getToday() } = news;
    return (
        <FormDrawer
            title={news.id ? "Edit news" : "Post news"}
            submitLabel={news.id ? "Save" : "Post"}
            size={PREVIEW_DRAWER_WIDTH}
            schema={newsCreateSchema}
            initialValues={{ title, body, publish_date }}
            onSubmit={input => saveRecord("/news", news, input)}
            successMessage="News saved"
            onClose={onClose}
        >
            <PreviewLayout preview={<NewsPreview />}>
                <CountedTextField
                    name="title"
                    label="Title"
                    limit={MAX_NEWS_TITLE_LENGTH}
                    data-autofocus
                />
                <CountedTextField
                    component={Textarea}
                    name="body"
                    label="Message"
                    limit={MAX_NEWS_BODY_LENGTH}
                    rows={12}
                />
                <DateField
                    name="publish_date"
                    label="Publish date"
                    description={`Phones show it from this day, for ${NEWS_VISIBLE_DAYS} days.`}
                />
            </PreviewLayout>
        </FormDrawer>
    );
};
