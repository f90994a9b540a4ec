import { useRef, type ReactElement } from 'react';
import type { DeviceSimulator } from '../fakes/deviceSimulator';
import { ControlPanel } from './panel/ControlPanel';

/** The app runs in a frame, so that its window, modals and reloads are those of a phone-sized screen. */
export function PreviewFrame({
  simulator,
  apiUrl,
}: {
  simulator: DeviceSimulator;
  apiUrl: string;
}): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <main className="preview">
      <iframe ref={frame} title="Phone" src="?frame" />
      <ControlPanel
        simulator={simulator}
        apiUrl={apiUrl}
        onRelaunch={() => frame.current?.contentWindow?.location.reload()}
      />
    </main>
  );
}
