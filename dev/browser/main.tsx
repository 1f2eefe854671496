import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { createBrowserPlatform } from './createBrowserPlatform';
import { parseDeviceOptions } from './deviceOptions';
import { createDeviceSimulator } from './deviceSimulator';
import { pairKiosk, storeSession } from './firstLaunch';
import { installOfflineSimulation } from './installOfflineSimulation';
import { SystemBars } from './SystemBars';
import './device.css';

// BottomSheetTextInput calls this function, which react-native-web has under its former name only.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const options = parseDeviceOptions(location.search);
window.deviceSimulator = createDeviceSimulator(options);
installOfflineSimulation(window.deviceSimulator);
// socket.io-client captures the WebSocket class on import, so the app loads after the simulation.
const { createApp } = await import('../../App');
const platform = createBrowserPlatform(options, window.deviceSimulator);

// Only the first launch signs in or pairs, so that a reload keeps a sign-out or an unpairing.
const launchKey = `${options.id}:hasLaunched`;
const isFirstLaunch = localStorage.getItem(launchKey) === null;
if (isFirstLaunch && options.signedInEmail) {
  await storeSession(platform, options.signedInEmail);
}
const { App, container } = createApp(platform);
if (isFirstLaunch && options.kioskPairing) {
  await pairKiosk(container, options.kioskPairing);
}
localStorage.setItem(launchKey, 'true');

document.body.className = options.kind;
createRoot(document.getElementById('root')!).render(
  <>
    <App />
    {options.kind === 'phone' && <SystemBars />}
  </>,
);
