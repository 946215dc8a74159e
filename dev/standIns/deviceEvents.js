const createEmitter = () => {
    const listeners = new Set();
    return {
        emit: () => listeners.forEach(listener => listener()),
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
};

export const createManualNetworkStatus = () => {
    const { emit, subscribe } = createEmitter();
    let isConnected = true;
    return {
        subscribe,
        isConnected: () => isConnected,
        setConnected: value => {
            isConnected = value;
            emit();
        },
    };
};

export const createManualAppState = () => {
    const { emit, subscribe } = createEmitter();
    return { subscribeToForeground: subscribe, enterForeground: emit };
};
