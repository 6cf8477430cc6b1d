import getPort, { portNumbers } from 'get-port';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 1025,
  preview: 8081,
  phoneBundler: 8082,
};

export type Ports = typeof DEV_PORTS;

// Below the ephemeral range, where an outgoing connection could take a port before it is bound.
const FIRST_TEST_PORT = 20_000;
const PORT_BLOCK_COUNT = 600;
const PORT_BLOCK_SIZE = 20;
const SEARCH_RANGE_SIZE = 200;

/** Suites that start together have bound no port yet, so the process id gives each its own block. */
export async function findFreePorts(): Promise<Ports> {
  const firstPort = FIRST_TEST_PORT + (process.pid % PORT_BLOCK_COUNT) * PORT_BLOCK_SIZE;
  const ports = { ...DEV_PORTS };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({ port: portNumbers(firstPort, firstPort + SEARCH_RANGE_SIZE) });
  }
  return ports;
}

export async function requireFreePorts(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
}
