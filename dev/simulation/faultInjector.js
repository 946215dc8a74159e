/** Hands out a scenario's faults until `stopFaults`, and counts them in `counts`. */
export const createFaultInjector = ({ networkFaults, storageFaults }, counts) => {
    let isStopped = false;

    const takeFault = stream => {
        const fault = isStopped ? "none" : stream.next().value;
        if (fault !== "none") {
            counts.increment(`fault ${fault}`);
        }
        return fault;
    };

    return {
        takeNetworkFault: () => takeFault(networkFaults),
        takeStorageFault: () => takeFault(storageFaults),
        stopFaults: () => {
            isStopped = true;
        },
    };
};
