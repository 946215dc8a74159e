import { createManualClock } from "@sambang/dev/standIns/manualClock";
import { startActivatedPhone } from "./testPhone.jsx";

export const DAY_MS = 24 * 60 * 60_000;

/** Like startActivatedPhone, with the phone's clock at 10:00 local time on Friday 2027-01-08. */
export const startPhoneOnFriday = company =>
    startActivatedPhone(company, { clock: createManualClock("2027-01-08T10:00") });
