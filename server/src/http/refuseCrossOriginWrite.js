import { ApiError, ErrorCode } from "@sambang/domain/errors";

const SAFE_METHODS = ["GET", "HEAD"];

// Browsers send Sec-Fetch-Site only over HTTPS or to localhost, and Origin on every write.
// A request with neither header does not come from a web page.
const isCrossOrigin = ({ headers, host }) => {
    if (headers["sec-fetch-site"]) {
        return headers["sec-fetch-site"] !== "same-origin";
    }
    return headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
};

export const refuseCrossOriginWrite = async request => {
    if (!SAFE_METHODS.includes(request.method) && isCrossOrigin(request)) {
        throw new ApiError(ErrorCode.CROSS_ORIGIN_REQUEST);
    }
};
