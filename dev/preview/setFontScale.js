const SCALED_PROPERTIES = ["font-size", "line-height"];

/**
 * Imitates the phone's font size setting, which react-native-web lacks, by scaling the text sizes in
 * the page's style sheets. Icons have inline sizes, so they keep theirs, as on the phone.
 */
export const setFontScale = fontScale => {
    document.documentElement.style.setProperty("--font-scale", fontScale);
    for (const { style } of [...document.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
        for (const property of SCALED_PROPERTIES) {
            const size = style?.getPropertyValue(property);
            if (size?.endsWith("px")) {
                style.setProperty(property, `calc(${size} * var(--font-scale))`);
            }
        }
    }
};
