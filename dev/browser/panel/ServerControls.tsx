import { useEffect, useState, type ReactElement } from 'react';
import { CONTENT_MODES, RESPONSE_FAULTS, type FaultInjection } from '../../server/faultInjection';
import { SelectField } from './fields';

async function sendFaults(apiUrl: string, patch: Partial<FaultInjection>): Promise<FaultInjection> {
  const response = await fetch(`${apiUrl}/dev/faults`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(patch),
  });
  return (await response.json()) as FaultInjection;
}

export function ServerControls({ apiUrl }: { apiUrl: string }): ReactElement | null {
  const [faults, setFaults] = useState<FaultInjection | null>(null);
  useEffect(() => void sendFaults(apiUrl, {}).then(setFaults), [apiUrl]);
  if (!faults) return null;
  return (
    <>
      <SelectField
        label="Content, at the next launch"
        options={CONTENT_MODES}
        value={faults.content}
        onChange={(content) => sendFaults(apiUrl, { content }).then(setFaults)}
      />
      <SelectField
        label="Server fault"
        options={RESPONSE_FAULTS}
        value={faults.response}
        onChange={(response) => sendFaults(apiUrl, { response }).then(setFaults)}
      />
    </>
  );
}
