/** The development services have no authentication, so they listen on loopback only. */
export const HOST = '127.0.0.1';

/** Each key is an environment variable that overrides its default. */
const DEFAULT_PORTS = {
  PREVIEW_PORT: 5173,
  API_PORT: 8000,
  TOOLS_PORT: 8001,
  DOOR_PORT: 8002,
  SMTP_PORT: 1025,
  METRO_PORT: 8081,
};

export type Ports = typeof DEFAULT_PORTS;

export const PORT_NAMES = Object.keys(DEFAULT_PORTS) as (keyof Ports)[];

export function readPorts(): Ports {
  const ports = { ...DEFAULT_PORTS };
  for (const name of PORT_NAMES) {
    ports[name] = Number(process.env[name] ?? ports[name]);
  }
  return ports;
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
