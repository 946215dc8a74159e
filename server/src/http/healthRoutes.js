import { ApiError, ErrorCode } from "@sambang/domain/errors";

export const registerHealthRoutes = async app => {
    app.get("/health", async request => {
        try {
            await app.database.query("SELECT 1");
        } catch (error) {
            request.log.error(error, "Health check failed");
            throw new ApiError(ErrorCode.DATABASE_UNAVAILABLE);
        }
        return { status: "ok" };
    });
};
