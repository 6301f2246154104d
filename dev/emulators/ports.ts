import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { portsFrom, type Ports } from './portPlan';

export const LOOPBACK = '127.0.0.1';

function isFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });
}

export async function firstTakenPort(ports: Ports, host = LOOPBACK): Promise<number | null> {
  for (const port of Object.values(ports)) {
    // The app's server listens on "localhost", which may be the IPv6 loopback.
    if (!(await isFree(port, host)) || !(await isFree(port, 'localhost'))) return port;
  }
  return null;
}

/** A test run needs one port more than `npm start`. */
export function inspectorPort(ports: Ports): number {
  return Math.max(...Object.values(ports)) + 1;
}

/** A free block below the ephemeral range, so that test runs can share a machine with each other and `npm start`. */
export async function freePorts(): Promise<Ports> {
  const ports = portsFrom(randomInt(550, 1600) * 20);
  const areFree = (await firstTakenPort(ports)) === null && (await isFree(inspectorPort(ports), LOOPBACK));
  return areFree ? ports : freePorts();
}
