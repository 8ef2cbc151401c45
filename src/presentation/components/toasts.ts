import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '../constants/colors';
import { describeError } from '../i18n';
import type { IconName } from './Icon';

const TOAST_DURATION_MS = 4000;

export interface ToastContent {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

let latestToast: { content: ToastContent; hideAtMs: number } | null = null;

export function showToast(content: ToastContent): void {
  latestToast = { content, hideAtMs: Date.now() + TOAST_DURATION_MS };
  redrawToast();
  AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
}

export function showErrorToast(error: unknown): void {
  showToast({ title: describeError(error), icon: 'alert-circle-outline', tone: 'error' });
}

export function hideToast(): void {
  latestToast = null;
  Toast.hide();
}

/** Draws the latest toast in the topmost host, for what remains of its duration. */
export function redrawToast(): void {
  const remainingMs = latestToast ? latestToast.hideAtMs - Date.now() : 0;
  if (latestToast && remainingMs > 0) {
    Toast.show({ type: 'card', props: latestToast.content, visibilityTime: remainingMs });
  }
}
