import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { DoorControls } from './DoorControls';
import { createDoorSimulatorClient } from './doorSimulatorClient';
import './doorPanel.css';

const POLL_INTERVAL_MS = 250;

const client = createDoorSimulatorClient('/simulator');

export function DoorPanel() {
  const [selectedId, setSelectedId] = useState<string>();
  const { data: doors = [], isError } = useQuery({
    queryKey: ['simulatedDoors'],
    queryFn: client.listDoors,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
  const door =
    doors.find(({ entryPointId }) => entryPointId === selectedId) ?? doors[0];

  if (isError || !door) {
    return <p className="door-empty">Waiting for the door simulator…</p>;
  }
  return (
    <div className="door-panel">
      <select
        aria-label="Entry point"
        value={door.entryPointId}
        onChange={event => setSelectedId(event.target.value)}
      >
        {doors.map(({ entryPointId, name }) => (
          <option key={entryPointId} value={entryPointId}>
            {name}
          </option>
        ))}
      </select>
      <DoorControls key={door.entryPointId} client={client} door={door} />
    </div>
  );
}
