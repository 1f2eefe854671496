import { useCallback, useState } from 'react';
import {
  createDeviceUrl,
  type DeviceOptions,
  SCREEN_SIZES,
} from '../browser/deviceOptions';
import type { DeviceSimulator } from '../browser/deviceSimulator';
import { DeviceControls } from './DeviceControls';
import { SystemMessages } from './SystemMessages';

interface DeviceFrameProps {
  title: string;
  subtitle: string;
  options: DeviceOptions;
  /** A hidden device keeps running, so it still receives calls and alerts. */
  isHidden?: boolean;
}

/** Runs the app at a device's real size, scaled to the available width. */
export function DeviceFrame({
  title,
  subtitle,
  options,
  isHidden,
}: DeviceFrameProps) {
  const { width, height } = SCREEN_SIZES[options.kind];
  const [scale, setScale] = useState(1);
  const [simulator, setSimulator] = useState<DeviceSimulator>();

  const observeWidth = useCallback(
    (element: HTMLDivElement) => {
      const observer = new ResizeObserver(() =>
        setScale(element.getBoundingClientRect().width / width),
      );
      observer.observe(element);
      return () => observer.disconnect();
    },
    [width],
  );

  return (
    <section
      className={`device ${options.kind}`}
      aria-label={title}
      hidden={isHidden}
    >
      <header>
        <hgroup>
          <h2>{title}</h2>
          <p>{subtitle}</p>
        </hgroup>
        {simulator && (
          <DeviceControls
            simulator={simulator}
            isPhone={options.kind === 'phone'}
          />
        )}
      </header>
      <div className="bezel">
        <div
          className="screen"
          ref={observeWidth}
          style={{ aspectRatio: width / height }}
        >
          <iframe
            title={title}
            src={createDeviceUrl(options)}
            style={{ width, height, transform: `scale(${scale})` }}
            onLoad={event =>
              setSimulator(event.currentTarget.contentWindow?.deviceSimulator)
            }
          />
          {simulator && <SystemMessages simulator={simulator} />}
        </div>
      </div>
    </section>
  );
}
