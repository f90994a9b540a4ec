import { useSyncExternalStore, type ReactElement } from 'react';
import { POSITIONS, type DeviceSimulator, type DeviceState } from '../../fakes/deviceSimulator';
import { clearBrowserStorage } from '../browserStorage';
import { CheckboxField, SelectField } from './fields';
import { ServerControls } from './ServerControls';

const ANSWERS = ['granted', 'denied', 'blocked'] as const;
const PERMISSIONS = ['undetermined', ...ANSWERS] as const;
const TIME_ZONES = ['Asia/Riyadh', 'Africa/Cairo', 'Europe/London', 'Europe/Oslo', 'America/Los_Angeles'];
const POSITION_OPTIONS: Record<string, DeviceState['position']> = { ...POSITIONS, 'no signal': null };
const BACKGROUND_DURATION_MS = 100;

interface ControlPanelProps {
  simulator: DeviceSimulator;
  apiUrl: string;
  onRelaunch(): void;
}

export function ControlPanel({ simulator, apiUrl, onRelaunch }: ControlPanelProps): ReactElement {
  const state = useSyncExternalStore(simulator.subscribe, simulator.getState);
  const { updateState } = simulator;
  const { heading, position } = state;
  const positionName = Object.keys(POSITION_OPTIONS).find(
    (name) => POSITION_OPTIONS[name]?.lat === position?.lat,
  );

  /** Leaves the app, changes one of the phone's settings and returns, as a user would. */
  function changeInSettings(patch: Partial<DeviceState>): void {
    updateState({ ...patch, isForeground: false });
    setTimeout(() => updateState({ isForeground: true }), BACKGROUND_DURATION_MS);
  }

  function setClock(utcDateTime: string): void {
    changeInSettings({ clockOffsetMs: utcDateTime ? Date.parse(`${utcDateTime}Z`) - Date.now() : 0 });
  }

  return (
    <aside className="panel" aria-label="Simulated phone">
      <section>
        <h2>Location</h2>
        <SelectField
          label="Position"
          options={Object.keys(POSITION_OPTIONS)}
          value={positionName ?? 'custom'}
          onChange={(name) => changeInSettings({ position: POSITION_OPTIONS[name] ?? null })}
        />
        <SelectField
          label="Permission"
          options={PERMISSIONS}
          value={state.locationPermission}
          onChange={(locationPermission) => changeInSettings({ locationPermission })}
        />
        <SelectField
          label="Answer to the prompt"
          options={ANSWERS}
          value={state.locationAnswer}
          onChange={(locationAnswer) => updateState({ locationAnswer })}
        />
        <CheckboxField
          label="Precise"
          value={state.isLocationPrecise}
          onChange={(isLocationPrecise) => changeInSettings({ isLocationPrecise })}
        />
        <CheckboxField
          label="Services on"
          value={state.areLocationServicesEnabled}
          onChange={(areLocationServicesEnabled) => changeInSettings({ areLocationServicesEnabled })}
        />
      </section>
      <section>
        <h2>Compass</h2>
        <CheckboxField
          label="Present"
          value={heading !== null}
          onChange={(isPresent) =>
            changeInSettings({ heading: isPresent ? { degrees: 0, isAccurate: true } : null })
          }
        />
        {heading && (
          <>
            <label>
              Heading {heading.degrees}°
              <input
                type="range"
                max={359}
                value={heading.degrees}
                onChange={(event) =>
                  updateState({ heading: { ...heading, degrees: event.target.valueAsNumber } })
                }
              />
            </label>
            <CheckboxField
              label="Accurate"
              value={heading.isAccurate}
              onChange={(isAccurate) => updateState({ heading: { ...heading, isAccurate } })}
            />
          </>
        )}
      </section>
      <section>
        <h2>Clock and network</h2>
        <label>
          Time in UTC
          <input type="datetime-local" onChange={(event) => setClock(event.target.value)} />
        </label>
        <SelectField
          label="Time zone"
          options={TIME_ZONES}
          value={state.timeZone}
          onChange={(timeZone) => changeInSettings({ timeZone })}
        />
        <CheckboxField
          label="Online"
          value={state.isOnline}
          onChange={(isOnline) => updateState({ isOnline })}
        />
        <ServerControls apiUrl={apiUrl} />
      </section>
      <section>
        <h2>Phone</h2>
        <SelectField
          label="Platform"
          options={['android', 'ios']}
          value={state.platform}
          onChange={(platform) => updateState({ platform })}
        />
        <SelectField
          label="Notifications"
          options={PERMISSIONS}
          value={state.notificationPermission}
          onChange={(notificationPermission) => changeInSettings({ notificationPermission })}
        />
        <CheckboxField
          label="Text at 200%, at the next launch"
          value={state.fontScale === 2}
          onChange={(isLarge) => updateState({ fontScale: isLarge ? 2 : 1 })}
        />
        <CheckboxField
          label="Has a map app"
          value={state.hasMapApp}
          onChange={(hasMapApp) => updateState({ hasMapApp })}
        />
        <CheckboxField
          label="Storage fails"
          value={state.isStorageFailing}
          onChange={(isStorageFailing) => updateState({ isStorageFailing })}
        />
        <form action={(form) => updateState({ incomingUrl: String(form.get('url')) })}>
          <input
            name="url"
            aria-label="Deep link"
            size={34}
            defaultValue="makkahheritage://event/first-revelation"
          />{' '}
          <button>Open</button>
        </form>
        <div>
          <button onClick={onRelaunch}>Relaunch</button>{' '}
          <button onClick={() => clearBrowserStorage().then(() => location.reload())}>
            Reset to a fresh install
          </button>
        </div>
      </section>
      <section>
        <h2>What the app did</h2>
        <pre tabIndex={0}>
          {`Haptics: ${state.hapticCount}
Reminders: ${state.scheduledNotifications.length} ${state.scheduledNotifications[0]?.title ?? ''}
Opened: ${state.openedUrls.at(-1) ?? ''}
Shared: ${state.sharedTexts.at(-1) ?? ''}`}
        </pre>
      </section>
    </aside>
  );
}
