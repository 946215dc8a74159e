/** A 1 × 1 pixel image. */
export const PNG_BYTES = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
);

export const createNews = (adminClient, values) =>
    adminClient.post("/admin/news", {
        title: "Price change on Monday",
        body: "Cooking oil goes up 3%.",
        publish_date: "2025-01-08",
        ...values,
    });

/** Creates an ad that is running today, unless `values` has other dates. */
export const createAd = (adminClient, values) =>
    adminClient.post("/admin/ads", {
        title: "Kopi Susu promo",
        text: "Buy 10 cartons, get 1 free",
        start_date: "2025-01-01",
        end_date: "2999-12-31",
        ...values,
    });

export const uploadAdImage = (adminClient, ad, bytes) => {
    const form = new FormData();
    form.set("file", new Blob([bytes], { type: "image/png" }), "banner.png");
    return adminClient.put(`/admin/ads/${ad.id}/image`, form);
};
