import type { CallResponse } from '../../domain/api';
import type { Unsubscribe } from '../../domain/listeners';
import type { CallActionPress } from '../../infrastructure/adapters/pushAdapters';
import {
  isAppInBackground,
  subscribeToAppState,
  waitForAppState,
} from '../../infrastructure/services/appState.service';
import type { CurrentCall } from '../../infrastructure/services/callEngine';
import { openDoor } from '../../infrastructure/services/intercom.service';
import { showErrorToast } from '../components/toasts';
import { describeError, i18n } from '../i18n';
import type { AppRuntime } from '../providers/appRuntime';

/** Shows a ringing call as a notification once the app is in the background, and performs its actions. */
export class CallNotifier {
  private shownCallId: string | null = null;
  private isOpeningDoor = false;

  constructor(private readonly runtime: AppRuntime) {}

  subscribe(): Unsubscribe[] {
    return [this.runtime.callEngine.store.subscribe(this.syncNotification), subscribeToAppState(this.syncNotification)];
  }

  async performAction({ callId, action }: CallActionPress): Promise<void> {
    const { callEngine } = this.runtime;
    if (!this.getRingingCall()) {
      // The notification may have outlived the process that showed it.
      this.runtime.adapters.push.notifications.hideCall();
      await callEngine.syncCurrentCall();
    }
    if (action === 'answer') {
      // The press also opens the app, and only a visible app may start the microphone.
      await waitForAppState('active');
    }
    const details = this.getRingingCall()?.details;
    if (details?.id !== callId) {
      return;
    }
    if (action === 'answer') {
      await callEngine.answerCall().catch(showErrorToast);
    } else if (action === 'openDoor' && !details.isTest) {
      await this.openCallDoor(details);
    } else {
      await callEngine.leaveCall();
    }
  }

  private getRingingCall(): CurrentCall | null {
    const { call } = this.runtime.callEngine.store.getState();
    return call?.phase === 'ringing' ? call : null;
  }

  private syncNotification = (): void => {
    const call = this.getRingingCall();
    if (this.shownCallId && this.shownCallId !== call?.details.id) {
      this.shownCallId = null;
      this.runtime.adapters.push.notifications.hideCall();
    }
    if (call && !this.shownCallId && isAppInBackground()) {
      this.shownCallId = call.details.id;
      this.showNotification(call);
    }
  };

  private showNotification({ details, deadlineMs }: CurrentCall): void {
    const { street, building } = details.address;
    this.runtime.adapters.push.notifications.showCall({
      callId: details.id,
      title: i18n.t(details.isTest ? 'call.testRinging' : 'call.ringing'),
      body: `${details.panelName} · ${i18n.t('common.building', { street, building })}`,
      snapshotUrl: details.cameraOnline ? details.snapshotUrl : null,
      deadlineMs,
      actionLabels: {
        answer: i18n.t('call.answer'),
        openDoor: i18n.t('call.openDoor'),
        decline: i18n.t('call.decline'),
      },
    });
  }

  private async openCallDoor({ id: callId, intercomId, panelName }: CallResponse): Promise<void> {
    const { api, clock, callEngine } = this.runtime;
    if (this.isOpeningDoor) {
      return;
    }
    this.isOpeningDoor = true;
    try {
      await openDoor(api, clock, intercomId);
      callEngine.finishCall(callId, 'doorOpened');
      this.showDoorResult(i18n.t('door.openedToast'), panelName);
    } catch (error) {
      this.showDoorResult(i18n.t('push.doorNotOpened'), describeError(error));
    } finally {
      this.isOpeningDoor = false;
    }
  }

  /** The app may have no screen on which to show a toast. */
  private showDoorResult(title: string, body: string): void {
    this.runtime.adapters.push.notifications.showMessage({ id: `door ${Date.now()}`, title, body });
  }
}
