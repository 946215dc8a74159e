import { ApiError, ErrorCode } from "@sambang/domain/errors";

/**
 * Returns `limitFailedSignIns(request, signIn)`, which limits failures per client address. A
 * successful sign-in is refunded, so that an office whose phones share one address is not blocked.
 */
export const createSignInLimiter = app => {
    const checkRateLimit = app.createRateLimit({
        max: app.settings.maxFailedSignInsPerAddress,
        timeWindow: "15 minutes",
    });
    return async (request, signIn) => {
        const { isExceeded } = await checkRateLimit(request);
        if (isExceeded) {
            throw new ApiError(ErrorCode.TOO_MANY_ATTEMPTS);
        }
        const result = await signIn();
        await checkRateLimit(request, { refund: true });
        return result;
    };
};

/** Returns the `config.rateLimit` option of the registration route. */
export const buildRegistrationRateLimit = settings => ({
    max: settings.maxRegistrationsPerHour,
    timeWindow: "1 hour",
    errorResponseBuilder: () =>
        new ApiError(ErrorCode.TOO_MANY_ATTEMPTS, {
            message: "This server is not taking more registrations now. Try again in an hour.",
        }),
});
