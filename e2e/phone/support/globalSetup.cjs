// Jest compiles this file with Babel. `import()` leaves the server's ES modules to Node.
module.exports = async () => {
    const { startServers } = await import("./startServers.js");
    await startServers();
};
