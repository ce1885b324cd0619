export const DEV_PORT = 5200;
export const TEST_PORT = 5300;
export const HOST = '127.0.0.1';

const PORT_OFFSETS = {
  /** The browser preview and the stand-ins' HTTP routes. */
  web: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  firestoreSocket: 4,
  hub: 5,
  logging: 6,
  eventarc: 7,
  tasks: 8,
};

export interface StackAddress {
  projectId: string;
  ports: Record<keyof typeof PORT_OFFSETS, number>;
}

/** A stack is named by its first port. Two that shared a project id would mix their exports. */
export function stackAt(firstPort: number): StackAddress {
  const ports = Object.entries(PORT_OFFSETS).map(([name, offset]) => [name, firstPort + offset]);
  return { projectId: `demo-pakka-${firstPort}`, ports: Object.fromEntries(ports) };
}
