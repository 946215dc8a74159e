import {
    DEMO_DISTRIBUTOR_CODE,
    DEMO_OWNER_EMAIL,
    DEMO_PASSWORD,
    DEMO_PIN,
    DEMO_SALESPERSON_CODE,
    DEMO_STAFF_EMAIL,
} from "../logins.js";

const DEMO_LOGINS = `Demo logins
  Console, owner  ${DEMO_OWNER_EMAIL}, password ${DEMO_PASSWORD}
  Console, staff  ${DEMO_STAFF_EMAIL}, password ${DEMO_PASSWORD}
  Phone           distributor ${DEMO_DISTRIBUTOR_CODE}, salesperson ${DEMO_SALESPERSON_CODE}, PIN ${DEMO_PIN}

To move ${DEMO_SALESPERSON_CODE} to another phone or browser, reset its device on the console's Salespeople page.`;

const NO_DEMO_NOTICE = `This database holds other distributors, so it has no demo data or demo logins.
To get them, name a new database in DATABASE_URL.`;

export const formatStartMessage = ({ serverUrl, previewUrl, hasDemoData }) => `
Sambang is running
  Console         ${serverUrl}/console/
  Phone preview   ${previewUrl}

${hasDemoData ? DEMO_LOGINS : NO_DEMO_NOTICE}

Press Ctrl-C to stop.`;
