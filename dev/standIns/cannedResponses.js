import { ApiError } from "@sambang/domain/errors";
import { AxiosError } from "axios";

export const LOGIN_PAGE_RESPONSE = { status: 200, data: "<html>Sign in to this Wi-Fi</html>" };

export const buildProxyResponse = status => ({ status, data: `<html>Error ${status}</html>` });

export const buildErrorResponse = code => {
    const { status, message } = new ApiError(code);
    return { status, data: { code, message } };
};

/** Answers the axios request `config` as an adapter does: an error status rejects. */
export const answerRequest = async (config, { status, data }) => {
    const response = { status, data, headers: {}, config };
    if (!config.validateStatus(status)) {
        throw new AxiosError(
            `Status ${status}`,
            AxiosError.ERR_BAD_RESPONSE,
            config,
            null,
            response,
        );
    }
    return response;
};
