import { createNetworkStatus } from "../src/Device/networkStatus.js";

const createObservedStatus = () => {
    const netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
    const networkStatus = createNetworkStatus(netInfo);
    const [emitState] = netInfo.addEventListener.mock.lastCall;
    return { networkStatus, emitState };
};

test.each([
    [true, true],
    [false, false],
    [null, true],
])("reads NetInfo's isConnected %p as %p", (isConnected, expected) => {
    const { networkStatus, emitState } = createObservedStatus();

    emitState({ isConnected });

    expect(networkStatus.isConnected()).toBe(expected);
});

test("notifies of a lost or regained network, and not of a change in signal strength", () => {
    const { networkStatus, emitState } = createObservedStatus();
    const onChange = jest.fn();
    networkStatus.subscribe(onChange);

    emitState({ isConnected: false });
    emitState({ isConnected: true, details: { strength: 40 } });
    emitState({ isConnected: true, details: { strength: 70 } });

    expect(onChange).toHaveBeenCalledTimes(2);
});
