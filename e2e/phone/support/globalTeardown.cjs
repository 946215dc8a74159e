module.exports = () => globalThis.stopServers();
