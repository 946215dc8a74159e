import { SimpleGrid } from "@mantine/core";
import {
    adCreateSchema,
    MAX_AD_TEXT_LENGTH,
    MAX_AD_TITLE_LENGTH,
} from "@sambang/domain/schemas/ad";
import dayjs from "dayjs";
import { useRef } from "react";
import { api } from "../../Api/client.js";
import { saveRecord } from "../../Api/saveRecord.js";
import { CountedTextField } from "../../Components/forms/CountedTextField.jsx";
import { DateField } from "../../Components/forms/DateField.jsx";
import { readOptionalText } from "../../Components/forms/fieldValues.js";
import { FormDrawer } from "../../Components/forms/FormDrawer.jsx";
import { TextField } from "../../Components/forms/TextField.jsx";
import { PREVIEW_DRAWER_WIDTH, PreviewLayout } from "../../Components/PhonePreview.jsx";
import { ISO_DATE_FORMAT, useDates } from "../../Hooks/useDates.js";
import { AdImageField } from "./AdImageField.jsx";
import { AdPreview } from "./AdPreview.jsx";

const DEFAULT_DURATION_DAYS = 14;

const buildInitialValues = (ad, today) => ({
    title: ad.title ?? "",
    text: ad.text ?? "",
    link_url: ad.link_url ?? "",
    start_date: ad.start_date ?? today,
    end_date: ad.end_date ?? dayjs(today).add(DEFAULT_DURATION_DAYS, "day").format(ISO_DATE_FORMAT),
    image: ad.image_path ? { url: ad.image_path } : null,
});

const buildInput = ({ image, link_url, ...values }) => ({
    ...values,
    link_url: readOptionalText(link_url),
});

const saveImage = async (ad, image) => {
    const imagePath = `/ads/${ad.id}/image`;
    if (image?.file) {
        const form = new FormData();
        form.set("file", image.file);
        await api.put(imagePath, form);
    } else if (!image && ad.image_path) {
        await api.delete(imagePath);
    }
};

export const AdDrawer = ({ ad = {}, onClose }) => {
    const { getToday } = useDates();
    // When the image upload fails after the ad was created, the next save must not create another.
    const savedAdRef = useRef(ad);

    const saveAd = async (input, { image }) => {
        savedAdRef.current = await saveRecord("/ads", savedAdRef.current, input);
        try {
            await saveImage(savedAdRef.current, image);
        } catch (cause) {
            throw new Error(`The ad was saved, but its image was not. ${cause.message}`, { cause });
        }
    };

    return (
        <FormDrawer
            title={ad.id ? "Edit ad" : "Create ad"}
            size={PREVIEW_DRAWER_WIDTH}
            schema={adCreateSchema}
            initialValues={buildInitialValues(ad, getToday())}
            buildInput={buildInput}
            onSubmit={saveAd}
            successMessage="Ad saved"
            onClose={onClose}
        >
            <PreviewLayout preview={<AdPreview />}>
                <CountedTextField
                    name="title"
                    label="Title"
                    limit={MAX_AD_TITLE_LENGTH}
                    data-autofocus
                />
                <CountedTextField name="text" label="Text" limit={MAX_AD_TEXT_LENGTH} />
                <AdImageField name="image" />
                <TextField
                    name="link_url"
                    label="Link (optional)"
                    inputMode="url"
                    placeholder="https://"
                    description="Opens in the phone's browser when the ad is tapped."
                />
                <SimpleGrid cols={2} spacing="sm">
                    <DateField name="start_date" label="Start date" />
                    <DateField name="end_date" label="End date" />
                </SimpleGrid>
            </PreviewLayout>
        </FormDrawer>
    );
};
