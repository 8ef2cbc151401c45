import { useStore } from 'zustand';
import logins from '../logins.json';
import { offlineSwitch } from './adapters/network';
import { sendDevRequest, useDevResource, type SentSms } from './devApi';

const VISIBLE_SMS_COUNT = 3;
const TEST_LOGINS = {
  Holder: logins.holderPhone,
  Member: logins.memberPhone,
  'Restricted member': logins.restrictedMemberPhone,
  'No contract': logins.noContractPhone,
  Contract: logins.contractNo,
};

interface PanelStatus {
  id: string;
  name: string;
  relayPulseCount: number;
  callState: string;
}

export function ControlPanel() {
  const messages = useDevResource<SentSms[]>('/sms');
  const panels = useDevResource<PanelStatus[]>('/panels') ?? [];
  const faults = useDevResource<Record<string, boolean>>('/faults') ?? {};
  const { isOffline } = useStore(offlineSwitch);

  return (
    <aside className="control-panel">
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([role, login]) => (
        <p key={role}>
          {role} <code>{login}</code>
        </p>
      ))}

      <h2>Panels (flat {logins.flatNumber})</h2>
      {panels.map(panel => (
        <p key={panel.id}>
          {panel.name}: {panel.callState}, pulses: {panel.relayPulseCount}
          {panel.callState === 'idle' ? (
            <button
              onClick={() => sendDevRequest('POST', `/panels/${panel.id}/ring`, { flatNumber: logins.flatNumber })}
            >
              Ring
            </button>
          ) : (
            <button onClick={() => sendDevRequest('POST', `/panels/${panel.id}/cancel`)}>Hang up</button>
          )}
        </p>
      ))}

      <h2>Faults</h2>
      <label>
        phone offline
        <input type="checkbox" checked={isOffline} onChange={() => offlineSwitch.setState({ isOffline: !isOffline })} />
      </label>
      {Object.entries(faults).map(([fault, isEnabled]) => (
        <label key={fault}>
          {fault.replaceAll('_', ' ')}
          <input
            type="checkbox"
            defaultChecked={isEnabled}
            onChange={event => sendDevRequest('PUT', `/faults/${fault}`, { enabled: event.target.checked })}
          />
        </label>
      ))}

      <h2>SMS inbox</h2>
      {!messages && <p>Waiting for the server…</p>}
      {messages
        ?.slice(-VISIBLE_SMS_COUNT)
        .reverse()
        .map((message, index) => (
          <p key={index}>
            {message.phone}: {message.text}
          </p>
        ))}
    </aside>
  );
}
