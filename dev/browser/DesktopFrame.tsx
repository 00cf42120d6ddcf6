import { type CSSProperties, useRef, useState } from 'react';
import { colors } from '../../src/config/theme';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../fakes/deviceState';
import { scenarios } from '../scenarios';

const SLIDERS = [
  { key: 'headingDeg', label: 'Heading (magnetic)', min: 0, max: 359 },
  { key: 'tiltDeg', label: 'Camera tilt', min: -90, max: 90 },
  { key: 'accuracyLevel', label: 'Compass accuracy', min: 0, max: 3 },
] as const;

/** Shows the app at phone size in an iframe, beside controls for the simulated device. */
export function DesktopFrame({ scenarioName }: { scenarioName: string | null }) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState({ ...DEFAULT_DEVICE_STATE, ...scenarios[scenarioName ?? ''] });

  function updateDevice(changes: Partial<DeviceState>) {
    setState({ ...state, ...changes });
    frame.current?.contentWindow?.postMessage({ deviceChanges: changes }, location.origin);
  }

  return (
    <div style={styles.page}>
      <iframe ref={frame} title="Moonward" src={location.href} style={styles.phone} />
      <div style={styles.controls}>
        <h2>Moonward, simulated phone</h2>
        <label style={styles.control}>
          Scenario
          <select
            value={scenarioName ?? ''}
            onChange={({ target }) =>
              location.assign(target.value ? `?scenario=${target.value}` : location.pathname)
            }
          >
            <option value="">London, real clock</option>
            {Object.keys(scenarios).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {SLIDERS.map(({ key, label, min, max }) => (
          <label key={key} style={styles.control}>
            {label}: {state[key]}
            <input
              type="range"
              min={min}
              max={max}
              value={state[key]}
              onChange={({ target }) => updateDevice({ [key]: target.valueAsNumber })}
            />
          </label>
        ))}
        <label>
          <input
            type="checkbox"
            checked={state.isOnline}
            onChange={({ target }) => updateDevice({ isOnline: target.checked })}
          />{' '}
          Online
        </label>
      </div>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: colors.surfaceRaised,
    color: colors.textPrimary,
    colorScheme: 'dark',
    accentColor: colors.accent,
    fontFamily: 'system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, 94vh)',
    border: `8px solid ${colors.outline}`,
    borderRadius: 28,
  },
  controls: { display: 'grid', gap: 20, width: 300 },
  control: { display: 'grid', gap: 6 },
} satisfies Record<string, CSSProperties>;
