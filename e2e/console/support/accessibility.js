import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

// axe would measure the contrast of a color that is still changing.
const waitForTransitions = page =>
    page.waitForFunction(
        () => !document.getAnimations().some(animation => animation instanceof CSSTransition),
    );

/** Fails on any WCAG A or AA violation. Wait for the content under test before calling it. */
export const expectAccessible = async page => {
    await waitForTransitions(page);
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(failures).toEqual([]);
};

export const expectNoHorizontalScroll = async page => {
    const scrollWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect(scrollWidth).toBeLessThanOrEqual(page.viewportSize().width);
};
