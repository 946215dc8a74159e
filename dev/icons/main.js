import { mkdir } from "node:fs/promises";
import path from "node:path";
import { mdiStorefrontCheck } from "@mdi/js";
import sharp from "sharp";

const MOBILE_DIRECTORY = path.join(import.meta.dirname, "../../mobile");
const ANDROID_RESOURCES = "android/app/src/main/res";
const IOS_ASSETS = "ios/Sambang/Images.xcassets";

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const LEGACY_ICON_SIZE = 48;
const ADAPTIVE_ICON_SIZE = 108;
const LAUNCH_LOGO_SIZE = 96;
const IOS_ICON_SIZE = 1024;
const GLYPH_VIEW_BOX_SIZE = 24;

const GLYPH_COLOR = "#0D47A1";
// Android's adaptive icon takes the same colour from values/colors.xml.
const BACKGROUND_COLOR = "#FFD54F";

// Lengths are fractions of the image's width.
const ROUNDED_TILE = { glyphSize: 0.62, cornerRadius: 0.28, fill: BACKGROUND_COLOR };
const SQUARE_TILE = { glyphSize: 0.66, cornerRadius: 0, fill: BACKGROUND_COLOR };
// A launcher may mask everything outside the central circle, which is 66 of the 108 dp.
const ADAPTIVE_FOREGROUND = { glyphSize: 0.42, cornerRadius: 0, fill: "none" };

const renderIcon = ({ glyphSize, cornerRadius, fill }, pixelSize) => {
    const offset = (1 - glyphSize) / 2;
    const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 1 1">
            <rect width="1" height="1" rx="${cornerRadius}" fill="${fill}" />
            <path d="${mdiStorefrontCheck}" fill="${GLYPH_COLOR}"
                transform="translate(${offset} ${offset}) scale(${glyphSize / GLYPH_VIEW_BOX_SIZE})" />
        </svg>`;
    return sharp(Buffer.from(svg));
};

const writeImage = async (relativePath, image) => {
    const outputPath = path.join(MOBILE_DIRECTORY, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await image.toFile(outputPath);
};

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImage(
        `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        renderIcon(ROUNDED_TILE, LEGACY_ICON_SIZE * scale),
    );
    await writeImage(
        `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        renderIcon(ADAPTIVE_FOREGROUND, ADAPTIVE_ICON_SIZE * scale),
    );
    await writeImage(
        `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
        renderIcon(ROUNDED_TILE, LAUNCH_LOGO_SIZE * scale),
    );
}

for (const scale of IOS_SCALES) {
    await writeImage(
        `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
        renderIcon(ROUNDED_TILE, LAUNCH_LOGO_SIZE * scale),
    );
}

// The App Store refuses an icon that has an alpha channel.
await writeImage(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderIcon(SQUARE_TILE, IOS_ICON_SIZE).removeAlpha(),
);
