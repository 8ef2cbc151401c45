import { useStore } from 'zustand';
import {
  CALL_ACTIONS,
  type CallActionPress,
  type CallNotification,
} from '../../src/infrastructure/adapters/pushAdapters';
import { isLockScreenShown, notificationPresses, phoneStore } from './phoneState';

function unlockPhone(): void {
  phoneStore.setState({ isLocked: false });
}

/** From Android 12, a notification's buttons unlock the phone first. */
function pressAction(press: CallActionPress): void {
  unlockPhone();
  notificationPresses.emit(press);
}

function CallNotificationCard({ callId, title, body, actionLabels }: CallNotification) {
  return (
    <div className="call-notification">
      <p>{title}</p>
      <p>{body}</p>
      {CALL_ACTIONS.map(action => (
        <button key={action} onClick={() => pressAction({ type: 'call', callId, action })}>
          {actionLabels[action]}
        </button>
      ))}
    </div>
  );
}

export function LockScreen() {
  const state = useStore(phoneStore);
  if (!isLockScreenShown(state)) {
    return null;
  }
  return (
    <section className="lock-screen" aria-label="Lock screen">
      <h1>Locked</h1>
      {state.callNotification && <CallNotificationCard {...state.callNotification} />}
      <button onClick={unlockPhone}>Unlock</button>
    </section>
  );
}
