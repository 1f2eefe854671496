import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { DoorIllustration } from './DoorIllustration';
import type {
  DoorConditions,
  DoorSimulatorClient,
  DoorState,
} from './doorSimulatorClient';

interface DoorButtonProps {
  label: string;
  icon: string;
  hint: string;
  isPressed?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function DoorButton(props: DoorButtonProps) {
  return (
    <button
      className="door-button"
      title={props.hint}
      aria-pressed={props.isPressed}
      disabled={props.isDisabled}
      onClick={props.onPress}
    >
      <span className="icon" aria-hidden>
        {props.icon}
      </span>
      {props.label}
    </button>
  );
}

interface DoorControlsProps {
  client: DoorSimulatorClient;
  door: DoorState;
}

export function DoorControls({ client, door }: DoorControlsProps) {
  const [code, setCode] = useState('');
  const { mutate: runAction, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
  });
  const { entryPointId } = door;

  function setConditions(conditions: Partial<DoorConditions>) {
    runAction(() => client.updateDoor(entryPointId, conditions));
  }

  function getToggleProps(condition: keyof DoorConditions) {
    return {
      isPressed: door[condition],
      onPress: () => setConditions({ [condition]: !door[condition] }),
    };
  }

  async function leaveBuilding() {
    await client.pressExit(entryPointId);
    await client.updateDoor(entryPointId, { isDoorOpen: true });
  }

  return (
    <div className="door-controls">
      <figure data-unlocked={door.isRelayOn}>
        <DoorIllustration door={door} />
        <figcaption role="status">
          <b>{door.isRelayOn ? 'Unlocked' : 'Locked'}</b>
          {door.isDoorOpen ? 'Open' : 'Closed'} ·{' '}
          {door.isConnected ? 'Online' : 'Offline'}
        </figcaption>
      </figure>
      <DoorButton
        label={door.isDoorOpen ? 'Close' : 'Open, hold'}
        icon={door.isDoorOpen ? 'door_front' : 'meeting_room'}
        hint="Pull the unlocked door. Holding it for 60 s raises an alert."
        isDisabled={!door.isDoorOpen && !door.isRelayOn}
        onPress={() => setConditions({ isDoorOpen: !door.isDoorOpen })}
      />
      <DoorButton
        label="Force"
        icon="hardware"
        hint="Open the door while it is locked."
        isDisabled={door.isDoorOpen || door.isRelayOn}
        onPress={() => setConditions({ isDoorOpen: true })}
      />
      <DoorButton
        label="Press exit"
        icon="logout"
        hint="Press the exit button and open the door from inside."
        isDisabled={door.isDoorOpen}
        onPress={() => runAction(leaveBuilding)}
      />
      <DoorButton
        label="Pass through"
        icon="directions_walk"
        hint="Cross the open doorway. The fifth time, or a garage's second, raises an alert."
        isDisabled={!door.isDoorOpen}
        onPress={() => runAction(() => client.simulatePassage(entryPointId))}
      />
      <DoorButton
        label="Stand here"
        icon="accessibility_new"
        hint="Wait at the door. Three minutes with no call or code raise an alert."
        {...getToggleProps('isPersonPresent')}
      />
      <DoorButton
        label="Disconnect"
        icon="wifi_off"
        hint="Drop the controller's connection."
        {...getToggleProps('isConnectionDropped')}
      />
      <DoorButton
        label="No replies"
        icon="speaker_notes_off"
        hint="Withhold acknowledgements until switched off."
        {...getToggleProps('isWithholdingAcknowledgements')}
      />
      <DoorButton
        label="Stall unlocks"
        icon="hourglass_top"
        hint="Delay unlock commands until switched off."
        {...getToggleProps('isStallingCommands')}
      />
      <form
        onSubmit={event => {
          event.preventDefault();
          runAction(() => client.typeCode(entryPointId, code));
          setCode('');
        }}
      >
        <input
          aria-label="Wired keypad code"
          placeholder="Wired keypad code"
          inputMode="numeric"
          value={code}
          onChange={event => setCode(event.target.value.replace(/\D/g, ''))}
        />
        <button className="door-button" disabled={code.length !== 6}>
          Enter
        </button>
      </form>
      {error && <p role="alert">{error.message}</p>}
    </div>
  );
}
