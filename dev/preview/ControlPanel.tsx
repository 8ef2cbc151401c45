import { useStore } from 'zustand';
import agentLogin from '../agent-login.json';
import cards from '../cards.json';
import logins from '../logins.json';
import { offlineSwitch } from './adapters/network';
import { API_URL, sendDevRequest, useDevResource, type SentSms } from './devApi';
import { phoneStore } from './phoneState';

const VISIBLE_SMS_COUNT = 3;
const TEST_LOGINS = {
  Holder: logins.holderPhone,
  Member: logins.memberPhone,
  'Restricted member': logins.restrictedMemberPhone,
  'No contract': logins.noContractPhone,
  Contract: logins.contractNo,
};
const TEST_CARDS = {
  MIR: cards.mir,
  Visa: cards.visa,
  Mastercard: cards.mastercard,
  Declined: cards.declined,
  Slow: cards.slowConfirmation,
  '3-D Secure': cards.threeDSecure,
  '3-D Secure code': cards.threeDSecureCode,
};

interface PanelStatus {
  id: string;
  name: string;
  relayPulseCount: number;
  callState: string;
}

function ValueList({ valuesByLabel }: { valuesByLabel: Record<string, string> }) {
  return Object.entries(valuesByLabel).map(([label, value]) => (
    <p key={label}>
      {label} <code>{value}</code>
    </p>
  ));
}

export function ControlPanel() {
  const messages = useDevResource<SentSms[]>('/sms');
  const panels = useDevResource<PanelStatus[]>('/panels') ?? [];
  const faults = useDevResource<Record<string, boolean>>('/faults') ?? {};
  const { isOffline } = useStore(offlineSwitch);
  const { isLocked } = useStore(phoneStore);

  return (
    <aside className="control-panel">
      <h2>Test logins</h2>
      <ValueList valuesByLabel={TEST_LOGINS} />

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
      <label>
        phone locked
        <input type="checkbox" checked={isLocked} onChange={() => phoneStore.setState({ isLocked: !isLocked })} />
      </label>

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

      <h2>Test cards (any future date and CVC)</h2>
      <ValueList valuesByLabel={TEST_CARDS} />

      <h2>
        <a href={`${API_URL}/staff`} target="_blank">
          Support agent’s pages
        </a>
      </h2>
      <ValueList valuesByLabel={{ Login: agentLogin.login, Password: agentLogin.password }} />
    </aside>
  );
}
