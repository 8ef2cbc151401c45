import type { CallAdapters, CallAudio, RoomConnection } from '../../../src/infrastructure/adapters/callAdapters';

const RING_INTERVAL_MS = 2000;
const RING_TONE_HZ = 660;

function playRingTone(): void {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, { frequency: RING_TONE_HZ });
  oscillator.connect(new GainNode(context, { gain: 0.05 })).connect(context.destination);
  oscillator.start();
  setTimeout(() => context.close(), RING_INTERVAL_MS / 4);
}

let ringTimer: number | undefined;

const audio: CallAudio = {
  startRingtone() {
    playRingTone();
    ringTimer = window.setInterval(playRingTone, RING_INTERVAL_MS);
  },
  stopRingtone: () => window.clearInterval(ringTimer),
  // A browser has no audio session or earpiece to control.
  startConversation() {},
  stopConversation() {},
  setSpeakerEnabled() {},
};

function createRoomConnection(): RoomConnection {
  const peer = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const { sender } = peer.addTransceiver('audio', { direction: 'sendrecv' });
  peer.addTransceiver('video', { direction: 'recvonly' });
  const [attachAudio, attachVideo] = peer.getReceivers().map(({ track }) => (element: HTMLMediaElement | null) => {
    if (element) {
      element.srcObject = new MediaStream([track]);
    }
  });

  return {
    // With one element for both tracks, audio would wait for a camera that is down.
    VideoView: ({ fit }) => (
      <>
        <video ref={attachVideo} className={`video ${fit}`} autoPlay playsInline muted />
        <audio ref={attachAudio} autoPlay />
      </>
    ),
    async createOffer() {
      await peer.setLocalDescription();
      return peer.localDescription!.sdp;
    },
    acceptAnswer: sdp => peer.setRemoteDescription({ type: 'answer', sdp }),
    async startMicrophone() {
      // Noise suppression would remove the steady tone that tests use as a voice.
      const stream = await navigator.mediaDevices.getUserMedia({ audio: { noiseSuppression: false } });
      const [track] = stream.getAudioTracks();
      await sender.replaceTrack(track).catch(() => track.stop());
    },
    setMicrophoneEnabled(isEnabled) {
      if (sender.track) {
        sender.track.enabled = isEnabled;
      }
    },
    getConnectionState: () => peer.connectionState,
    getStats: async () => (await peer.getStats()).values(),
    close() {
      sender.track?.stop();
      peer.close();
    },
  };
}

export const previewCallAdapters: CallAdapters = { audio, createRoomConnection };
