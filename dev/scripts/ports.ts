/** The development services have no authentication, so they listen on loopback only. */
export const HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  preview: 5173,
  api: 8000,
  tools: 8001,
  door: 8002,
  smtp: 1025,
  metro: 8081,
};

export type ServiceName = keyof typeof DEFAULT_PORTS;

export const SERVICE_NAMES = Object.keys(DEFAULT_PORTS) as ServiceName[];

export function getPortVariable(service: ServiceName): string {
  return `${service.toUpperCase()}_PORT`;
}

export function getServicePort(service: ServiceName): number {
  return Number(
    process.env[getPortVariable(service)] ?? DEFAULT_PORTS[service],
  );
}

export function getServiceUrl(service: ServiceName): string {
  return `http://${HOST}:${getServicePort(service)}`;
}
