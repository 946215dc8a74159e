import { randomUUID } from "node:crypto";
import { createFieldError } from "@sambang/domain/errors";
import { AD_IMAGE_TYPES, MAX_AD_IMAGE_BYTES } from "@sambang/domain/schemas/ad";
import { filetypemime } from "magic-bytes.js";
import { changeMasterData } from "../http/changeMasterData.js";
import { readUploadedFile } from "../http/readUploadedFile.js";
import { parseIdParameter } from "../http/requestInput.js";
import { getAdImage, updateAd } from "./adQueries.js";

const UPLOAD_LIMIT = { maxBytes: MAX_AD_IMAGE_BYTES, sizeLabel: `${MAX_AD_IMAGE_BYTES / 1024} KB` };
const NO_IMAGE = { image_id: null, image_type: null, image_bytes: null };

const readUploadedImage = async request => {
    const image_bytes = await readUploadedFile(request, UPLOAD_LIMIT);
    const image_type = filetypemime(image_bytes).find(type => AD_IMAGE_TYPES.includes(type));
    if (!image_type) {
        throw createFieldError("file", "The image must be a PNG, JPEG or WebP file");
    }
    return { image_id: randomUUID(), image_type, image_bytes };
};

export const registerAdImageRoutes = async app => {
    app.put("/ads/:id/image", async request => {
        const id = parseIdParameter(request);
        const image = await readUploadedImage(request);
        return changeMasterData(request, change => updateAd(change, id, image));
    });

    app.delete("/ads/:id/image", async request => {
        const id = parseIdParameter(request);
        return changeMasterData(request, change => updateAd(change, id, NO_IMAGE));
    });
};

/** Needs no session, so that the phone's image cache can load it. The id is random and unlisted. */
export const registerPublicAdImageRoutes = async app => {
    app.get("/ad-images/:id", async (request, reply) => {
        const { image_type, image_bytes } = await getAdImage(
            app.database,
            parseIdParameter(request),
        );
        reply.type(image_type).header("cache-control", "private, max-age=31536000, immutable");
        return image_bytes;
    });
};
