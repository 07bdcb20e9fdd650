const { once } = require('node:events');
const net = require('node:net');

/** Binds and releases `port`, and returns its number. Rejects with EADDRINUSE when it is taken. */
async function probePort(port) {
  const server = net.createServer().listen(port);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0);
}

async function assertPortIsFree(port) {
  try {
    await probePort(port);
  } catch (error) {
    throw new Error(`Port ${port} is not free (${error.code}). Stop the program that uses it.`);
  }
}

module.exports = { assertPortIsFree, findFreePort };
