import { validateInput } from "@sambang/domain/validation";
import Joi from "joi";
import { OperatorError } from "./commands/runCommand.js";

const DATABASE_URL_MESSAGE =
    "Set DATABASE_URL to PostgreSQL's address, such as postgres://user:password@localhost:5432/sambang";

const environmentSchema = Joi.object({
    DATABASE_URL: Joi.string()
        .empty("")
        .pattern(/^postgres(ql)?:\/\//)
        .custom((url, helpers) => (URL.canParse(url) ? url : helpers.error("any.invalid")))
        .required()
        .messages({ "*": DATABASE_URL_MESSAGE }),
    HOST: Joi.string().empty("").default("127.0.0.1"),
    PORT: Joi.number().empty("").port().default(3000),
    MIN_APP_VERSION: Joi.string()
        .empty("")
        .pattern(/^\d+\.\d+\.\d+$/, "like 1.2.0")
        .default("1.0.0"),
    TRUSTED_PROXIES: Joi.string().empty("").default("loopback,uniquelocal"),
    MAX_REGISTRATIONS_PER_HOUR: Joi.number().empty("").integer().min(0).default(60),
    MAX_FAILED_SIGN_INS_PER_ADDRESS: Joi.number().empty("").integer().min(1).default(300),
    LOG_LEVEL: Joi.valid("error", "warn", "info", "debug", "silent").empty("").default("warn"),
}).unknown();

export const readSettings = environment => {
    const { value, fields } = validateInput(environmentSchema, { ...environment });
    if (fields) {
        throw new OperatorError(Object.values(fields).join("\n"));
    }
    return {
        databaseUrl: value.DATABASE_URL,
        host: value.HOST,
        port: value.PORT,
        minAppVersion: value.MIN_APP_VERSION,
        trustedProxies: value.TRUSTED_PROXIES,
        maxRegistrationsPerHour: value.MAX_REGISTRATIONS_PER_HOUR,
        maxFailedSignInsPerAddress: value.MAX_FAILED_SIGN_INS_PER_ADDRESS,
        logLevel: value.LOG_LEVEL,
    };
};
