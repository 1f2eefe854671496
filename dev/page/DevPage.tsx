import { useState } from 'react';
import logoUrl from '../assets/logo.svg';
import { MANAGER_PIN } from '../browser/deviceOptions';
import type { Seed } from '../devTools';
import { DeviceFrame } from './DeviceFrame';
import { DoorPanel } from './door/DoorPanel';
import { Inbox } from './Inbox';

function resetDevices() {
  localStorage.clear();
  sessionStorage.clear();
  location.reload();
}

export function DevPage({ seed }: { seed: Seed }) {
  const { building } = seed;
  const { manager } = building;
  const unit = building.units[0]!;
  const resident = unit.residents[0]!;
  const secondResident = unit.residents[1]!;
  const kioskPairing = {
    buildingId: building.id,
    entryPointId: building.entryPoints[0]!.id,
    managerEmail: manager.email,
  };
  const [visibleLogin, setVisibleLogin] = useState(secondResident);
  // Credentials from an earlier database are invalid, so each database has its own devices.
  const getDeviceId = (name: string) => `${seed.createdAt}:${name}`;

  return (
    <>
      <header className="page-header">
        <img src={logoUrl} alt="" />
        <h1>Perron</h1>
        <ol>
          <li>
            Sign in as <b>{resident.email}</b>
          </li>
          <li>
            Call <b>{unit.directoryName}</b> from the kiosk
          </li>
          <li>Answer and unlock</li>
        </ol>
        <div className="segments" role="group" aria-label="Second phone">
          {[secondResident, manager].map(login => (
            <button
              key={login.email}
              aria-pressed={login === visibleLogin}
              onClick={() => setVisibleLogin(login)}
            >
              {login === manager ? 'Manager' : 'Second resident'}
            </button>
          ))}
        </div>
        <button className="text-button" onClick={resetDevices}>
          Reset devices
        </button>
      </header>
      <main>
        <div className="entrance">
          <DeviceFrame
            title="Kiosk"
            subtitle={`${building.name} · Manager PIN ${MANAGER_PIN}`}
            options={{ id: getDeviceId('kiosk'), kind: 'tablet', kioskPairing }}
          />
          <section className="card" aria-label="Door">
            <h2>Door</h2>
            <DoorPanel />
          </section>
          <section className="card" aria-label="Inbox">
            <h2>Inbox</h2>
            <Inbox />
          </section>
        </div>
        {[resident, secondResident, manager].map(login => (
          <DeviceFrame
            key={login.email}
            title={login.name!}
            subtitle={`${login === manager ? 'Manager' : unit.label} · ${
              login.email
            }`}
            isHidden={login !== resident && login !== visibleLogin}
            options={{
              id: getDeviceId(login.email),
              kind: 'phone',
              signedInEmail: login === resident ? undefined : login.email,
            }}
          />
        ))}
      </main>
    </>
  );
}
