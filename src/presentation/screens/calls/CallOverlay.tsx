import { useStore } from 'zustand';
import { useContainer } from '../../hooks/useContainer';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { CallScreen } from './CallScreen';

export function CallOverlay() {
  const call = useStore(useContainer().calls.store, state => state.call);
  if (!call) {
    return null;
  }
  return (
    <ThemeProvider preference="dark">
      <CallScreen key={call.callId} call={call} />
    </ThemeProvider>
  );
}
