import { useStore } from 'zustand';
import type { DeviceSimulator } from '../browser/deviceSimulator';

interface SystemMessageProps {
  title: string;
  body: string;
  onOpen?(): void;
  onClose(): void;
}

function SystemMessage({ title, body, onOpen, onClose }: SystemMessageProps) {
  return (
    <aside className="system-message">
      <b>{title}</b>
      <p>{body}</p>
      {onOpen && <button onClick={onOpen}>Open</button>}
      <button onClick={onClose}>Close</button>
    </aside>
  );
}

/** Shows what a phone's system would: the latest notification and the shared text. */
export function SystemMessages({ simulator }: { simulator: DeviceSimulator }) {
  const { notifications, sharedText } = useStore(simulator);
  const notification = notifications.at(-1);

  return (
    <div className="system-messages">
      {notification && (
        <SystemMessage
          title={notification.title}
          body={notification.body}
          onOpen={() =>
            simulator.setState({
              notifications: [],
              pressedNotification: notification.target,
            })
          }
          onClose={() => simulator.setState({ notifications: [] })}
        />
      )}
      {sharedText && (
        <SystemMessage
          title="Shared message"
          body={sharedText}
          onClose={() => simulator.setState({ sharedText: null })}
        />
      )}
    </div>
  );
}
