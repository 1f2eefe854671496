import { useStore } from 'zustand';
import {
  changeSystemPermission,
  type DeviceSimulator,
} from '../browser/deviceSimulator';

const PERMISSION_TOGGLES = [
  { name: 'microphone', label: 'Microphone permission', icon: 'mic' },
  { name: 'camera', label: 'Camera permission', icon: 'videocam' },
  {
    name: 'notifications',
    label: 'Notification permission',
    icon: 'notifications',
  },
] as const;

interface ToggleProps {
  label: string;
  icon: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Toggle({ label, icon, isOn, onChange }: ToggleProps) {
  return (
    <button
      className="icon device-control"
      role="switch"
      title={label}
      aria-label={label}
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}
    >
      {isOn ? icon : `${icon}_off`}
    </button>
  );
}

interface DeviceControlsProps {
  simulator: DeviceSimulator;
  isPhone: boolean;
}

export function DeviceControls({ simulator, isPhone }: DeviceControlsProps) {
  const { isOnline, permissions } = useStore(simulator);

  function pushTestCall() {
    simulator.setState({
      pushMessage: { type: 'test_ring', callId: crypto.randomUUID() },
    });
  }

  return (
    <div className="device-controls">
      <Toggle
        label="Network"
        icon="wifi"
        isOn={isOnline}
        onChange={isOn => simulator.setState({ isOnline: isOn })}
      />
      {PERMISSION_TOGGLES.map(({ name, label, icon }) => (
        <Toggle
          key={name}
          label={label}
          icon={icon}
          isOn={permissions[name] === 'granted'}
          onChange={isOn =>
            changeSystemPermission(
              simulator,
              name,
              isOn ? 'granted' : 'blocked',
            )
          }
        />
      ))}
      {isPhone && (
        <button
          className="icon device-control"
          title="Push a test call"
          aria-label="Push a test call"
          onClick={pushTestCall}
        >
          ring_volume
        </button>
      )}
    </div>
  );
}
