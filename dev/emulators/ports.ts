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

/** A free block below the ephemeral range, so that test runs can share a machine with each other and `npm start`. */
export async function freePorts(): Promise<Ports> {
  const ports = portsFrom(randomInt(1100, 3200) * 10);
  return (await firstTakenPort(ports)) === null ? ports : freePorts();
}
