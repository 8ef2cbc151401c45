@font-face {
  font-family: Onest-Regular;
  src: url('../../src/presentation/assets/fonts/Onest-Regular.ttf');
}
@font-face {
  font-family: Onest-Medium;
  src: url('../../src/presentation/assets/fonts/Onest-Medium.ttf');
}
@font-face {
  font-family: Onest-SemiBold;
  src: url('../../src/presentation/assets/fonts/Onest-SemiBold.ttf');
}
@font-face {
  font-family: Onest-Bold;
  src: url('../../src/presentation/assets/fonts/Onest-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #dbe2ec;
  color: #0f172a;
  font:
    14px/1.45 Onest-Regular,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
.phone input,
.phone textarea,
[aria-modal] input,
[aria-modal] textarea {
  outline: none;
}
.video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.video.cover {
  object-fit: cover;
}
.date-input {
  margin: 24px 0;
  padding: 12px 16px;
  border: 1px solid #8795a9;
  border-radius: 12px;
  background: none;
  font: 24px Onest-SemiBold;
}
.date-input.dark {
  color-scheme: dark;
}
.sms-banner {
  position: absolute;
  inset: auto 12px calc(env(safe-area-inset-bottom) + 68px);
  padding: 12px 16px;
  border-radius: 16px;
  background: #0f172af0;
  color: #fff;
  pointer-events: none;
}
.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 32px;
  padding: 96px 12px 48px;
  background: #0f172a;
  color: #fff;
}
.lock-screen h1 {
  margin: 0;
  font: 28px Onest-SemiBold;
}
.lock-screen button {
  padding: 12px;
  border: 0;
  background: none;
  color: #bfdbfe;
  font: 15px Onest-SemiBold;
  cursor: pointer;
}
.lock-screen > button {
  margin-top: auto;
}
.call-notification {
  align-self: stretch;
  padding: 12px 4px 4px;
  border-radius: 16px;
  background: #334155;
}
.call-notification p {
  margin: 0 12px;
}
.phone:has(.lock-screen) > :not(.lock-screen),
body:has(.lock-screen) > div:has([aria-modal]) {
  visibility: hidden;
}
.phone:not(:has([autocomplete='one-time-code'])) .sms-banner.has-code,
.control-panel {
  display: none;
}

@media (min-width: 900px) {
  :root {
    --phone-margin: max(16px, 50dvh - 422px);
    --phone-inset: var(--phone-margin) calc(50vw - 15px) var(--phone-margin) calc(50vw - 375px);
  }
  .phone {
    position: fixed;
    inset: var(--phone-inset);
    border-radius: 28px;
    box-shadow: 0 12px 40px #0f172a30;
  }
  /* react-native-safe-area-context reads the window's insets from the padding of this hidden element. */
  body > div[style*='safe-area-inset'] {
    padding: calc(var(--phone-margin) + 20px) 0 calc(var(--phone-margin) + 12px) !important;
  }
  /* react-native-web mounts each modal on the body; the transform confines its fixed layers to the phone. */
  body > div:has([aria-modal]) {
    position: fixed;
    inset: var(--phone-inset);
    overflow: hidden;
    border-radius: 28px;
    transform: translateZ(0);
  }
  .control-panel {
    position: fixed;
    inset: var(--phone-inset);
    left: calc(50vw + 47px);
    display: block;
    box-sizing: border-box;
    width: 330px;
    padding: 4px 20px 20px;
    overflow: auto;
    border-radius: 20px;
    background: #fff;
  }
  .control-panel h2 {
    margin: 18px 0 6px;
    font: 15px Onest-SemiBold;
  }
  .control-panel p,
  .control-panel label {
    display: flex;
    justify-content: space-between;
    gap: 8px;
    margin: 4px 0;
  }
  .control-panel code {
    user-select: all;
  }
  .control-panel button {
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    background: #e8effd;
    color: #1e40af;
    font: 13px Onest-SemiBold;
    cursor: pointer;
  }
}

/* On a phone, a multiline input grows with its text and a modal draws no focus ring. */
.phone textarea {
  field-sizing: content;
}
[aria-modal] :focus:not([role]) {
  outline: none;
}
