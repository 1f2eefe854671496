/** Conditions of a simulated door that persist until they are changed. */
export interface DoorConditions {
  isDoorOpen: boolean;
  isPersonPresent: boolean;
  isConnectionDropped: boolean;
  isWithholdingAcknowledgements: boolean;
  isStallingCommands: boolean;
}

export interface DoorState extends DoorConditions {
  entryPointId: string;
  name: string;
  isConnected: boolean;
  isRelayOn: boolean;
  pulseCount: number;
  /** Duration of the last completed relay pulse. */
  lastPulseMs: number | null;
}

export interface DoorOptions {
  name: string;
  credential: string;
  heldOpenSeconds?: number;
  loiteringSeconds?: number;
}

export type DoorSimulatorClient = ReturnType<typeof createDoorSimulatorClient>;

/** Client of the control API in server/dev/door_simulator. */
export function createDoorSimulatorClient(baseUrl: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${baseUrl}/doors${path}`, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      const detail = await response.text();
      throw new Error(
        `${method} /doors${path} returned ${response.status}: ${detail}`,
      );
    }
    return response;
  }

  async function requestState(method: string, path: string, body?: object) {
    const response = await sendRequest(method, path, body);
    return (await response.json()) as DoorState;
  }

  return {
    async listDoors() {
      const response = await sendRequest('GET', '');
      return (await response.json()) as DoorState[];
    },
    async removeDoor(entryPointId: string) {
      await sendRequest('DELETE', `/${entryPointId}`);
    },
    addDoor: (entryPointId: string, options: DoorOptions) =>
      requestState('PUT', `/${entryPointId}`, options),
    getDoor: (entryPointId: string) => requestState('GET', `/${entryPointId}`),
    updateDoor: (entryPointId: string, conditions: Partial<DoorConditions>) =>
      requestState('PATCH', `/${entryPointId}`, conditions),
    pressExit: (entryPointId: string) =>
      requestState('POST', `/${entryPointId}/exit-presses`),
    simulatePassage: (entryPointId: string) =>
      requestState('POST', `/${entryPointId}/passages`),
    typeCode: (entryPointId: string, code: string) =>
      requestState('POST', `/${entryPointId}/code-entries`, { code }),
    restart: (entryPointId: string) =>
      requestState('POST', `/${entryPointId}/restarts`),
  };
}
