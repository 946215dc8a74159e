import { ERROR_CATALOGUE, ErrorCode } from "@sambang/domain/errors";

export const getRow = (page, text) => page.getByRole("row").filter({ hasText: text });

export const getBodyRows = page => page.locator("tbody").getByRole("row");

export const getToast = (page, text) => page.getByRole("status").filter({ hasText: text });

/** Fills the inputs in `scope` from `{ [label]: text }`. */
export const fillFields = async (scope, textsByLabel) => {
    for (const [label, text] of Object.entries(textsByLabel)) {
        await scope.getByLabel(label, { exact: true }).fill(text);
    }
};

export const getSelect = (page, label) => page.getByRole("combobox", { name: label, exact: true });

export const chooseOption = async (page, selectLabel, optionLabel) => {
    await getSelect(page, selectLabel).click();
    await page.getByRole("option", { name: optionLabel }).click();
};

export const chooseRowAction = async (page, rowName, actionLabel) => {
    await page.getByRole("button", { name: `Actions for ${rowName}` }).click();
    await page.getByRole("menuitem", { name: actionLabel }).click();
};

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const clickButton = (scope, name) => getButton(scope, name).click();

export const clickDialogButton = (page, name) => clickButton(page.getByRole("dialog"), name);

/** Answers requests to `pathname` with a 500, and returns a function that stops doing so. */
export const failRequests = async (page, pathname) => {
    const { status, message } = ERROR_CATALOGUE.INTERNAL_ERROR;
    const matchesUrl = url => url.pathname === pathname;
    await page.route(matchesUrl, route =>
        route.fulfill({ status, json: { code: ErrorCode.INTERNAL_ERROR, message } }),
    );
    return () => page.unroute(matchesUrl);
};

/** A route handler that lets the server process the request, and then fails the connection. */
export const dropResponse = async route => {
    await route.fetch();
    await route.abort();
};
