const SERVICES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'websocket',
  'media',
] as const;

export type Ports = Record<(typeof SERVICES)[number], number>;

/** A run's ports follow the app's, so the app finds its emulators from its own address. */
export function portsFrom(appPort: number): Ports {
  return Object.fromEntries(SERVICES.map((service, offset) => [service, appPort + offset])) as Ports;
}
