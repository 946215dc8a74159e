import { Avatar, Button, FileButton, Group, Input } from "@mantine/core";
import { mdiImageOutline } from "@mdi/js";
import { AD_IMAGE_TYPES, MAX_AD_IMAGE_BYTES } from "@sambang/domain/schemas/ad";
import { useEffect, useRef, useState } from "react";
import { useBoundField } from "../../Components/forms/useBoundField.js";
import { Icon } from "../../Components/Icon.jsx";

const MAX_SIZE_LABEL = `${MAX_AD_IMAGE_BYTES / 1024} KB`;

// A phone hides the whole ad when its image fails to load, so a damaged file is refused here.
const canDecodeImage = file =>
    createImageBitmap(file).then(
        () => true,
        () => false,
    );

const findFileError = async file => {
    if (file.size > MAX_AD_IMAGE_BYTES) {
        return `${file.name} is larger than ${MAX_SIZE_LABEL}`;
    }
    if (!AD_IMAGE_TYPES.includes(file.type) || !(await canDecodeImage(file))) {
        return `${file.name} is not a PNG, JPEG or WebP image`;
    }
    return null;
};

/** Holds null, `{ url }` for the saved image, or `{ url, file }` for one that awaits upload. */
export const AdImageField = ({ name }) => {
    const { value: image, onChange } = useBoundField(name);
    const [fileError, setFileError] = useState(null);
    const resetInputRef = useRef(null);

    useEffect(() => () => image?.file && URL.revokeObjectURL(image.url), [image]);

    const chooseFile = async file => {
        // Lets the same file be chosen again.
        resetInputRef.current();
        const error = await findFileError(file);
        setFileError(error);
        if (!error) {
            onChange({ file, url: URL.createObjectURL(file) });
        }
    };

    return (
        <Input.Wrapper
            label="Image (optional)"
            labelElement="div"
            description={`PNG, JPEG or WebP, up to ${MAX_SIZE_LABEL}. Phones show it as a small square.`}
            error={fileError}
            errorProps={{ role: "alert" }}
        >
            <Group gap={10}>
                <Avatar src={image?.url} alt="" size={40} radius="md">
                    <Icon path={mdiImageOutline} />
                </Avatar>
                <FileButton
                    accept={AD_IMAGE_TYPES.join()}
                    resetRef={resetInputRef}
                    onChange={chooseFile}
                >
                    {buttonProps => (
                        <Button variant="outline" {...buttonProps}>
                            {image ? "Replace image" : "Choose image"}
                        </Button>
                    )}
                </FileButton>
                {image && (
                    <Button variant="subtle" color="red" onClick={() => onChange(null)}>
                        Remove
                    </Button>
                )}
            </Group>
        </Input.Wrapper>
    );
};
