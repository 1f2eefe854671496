import type { DoorState } from './doorSimulatorClient';

export function DoorIllustration({ door }: { door: DoorState }) {
  return (
    <svg
      className="door-illustration"
      viewBox="0 0 112 124"
      data-open={door.isDoorOpen}
      data-unlocked={door.isRelayOn}
      data-person={door.isPersonPresent}
      aria-hidden
    >
      <path className="door-frame" d="M26 108V36a30 30 0 0 1 60 0v72z" />
      <path className="door-light" d="M31 33a25.2 25.2 0 0 1 50 0z" />
      <rect className="door-light" x="31" y="37" width="50" height="71" />
      <g className="door-leaf">
        <rect x="31" y="37" width="50" height="71" />
        <path className="door-glass" d="M38 44h16v28H38zM58 44h16v28H58z" />
        <rect className="door-light" x="72" y="77" width="3" height="12" />
      </g>
      <rect
        className="door-frame"
        x="92"
        y="62"
        width="11"
        height="19"
        rx="3"
      />
      <circle className="door-indicator" cx="97.5" cy="68" r="2.5" />
      <path className="door-steps" d="M18 108h76v8h10v8H8v-8h10z" />
      <g className="door-person">
        <circle cx="20" cy="78" r="8" />
        <path d="M8 124v-24a12 12 0 0 1 24 0v24z" />
      </g>
    </svg>
  );
}
