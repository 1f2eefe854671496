import { PREVIEW_PATH } from '../browser/deviceOptions';
import { getLocalUrl, type Ports } from './ports';

/**
 * Maps path patterns to services, and the first match applies. With one origin for the
 * pages and every service, the API needs no CORS headers.
 */
export function createProxyTargets(ports: Ports) {
  return {
    '^/dev/': { target: getLocalUrl(ports.TOOLS_PORT) },
    '^/simulator/': { target: getLocalUrl(ports.DOOR_PORT) },
    [`^(?!${PREVIEW_PATH}|/$)`]: {
      target: getLocalUrl(ports.API_PORT),
      ws: true,
    },
  };
}
