/**
 * Makes the fake API slow, offline or refusing. One fault is active at a time, for the requests
 * whose `{ path, query, body }` satisfy `isMatch`.
 */
export const createFakeFaults = () => {
    let fault = null;

    const setFault = (isMatch, applyFault) => {
        fault = { isMatch, applyFault };
    };

    return {
        applyActiveFault: async (request, reply) =>
            fault?.isMatch(request) ? fault.applyFault(reply) : undefined,

        controls: {
            clearFault: () => {
                fault = null;
            },

            /** Closes each connection without a response. */
            dropRequests: isMatch => setFault(isMatch, reply => reply.hijack().raw.destroy()),

            /** Answers with `{ status, data }` from cannedResponses.js. */
            refuseRequests: (isMatch, { status, data }) =>
                setFault(isMatch, reply => reply.code(status).send(data)),

            /** Holds requests until `release()`. The promise `arrival` resolves at the first one. */
            delayRequests: isMatch => {
                let release;
                const releasePromise = new Promise(resolve => {
                    release = resolve;
                });
                const arrival = new Promise(resolve => {
                    setFault(isMatch, () => {
                        resolve();
                        return releasePromise;
                    });
                });
                return { arrival, release };
            },
        },
    };
};

export const matchEveryRequest = () => true;

export const matchPath = path => request => request.path === path;
