import { StyleSheet } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';
import type { CallAdapters, RoomConnection } from '../callAdapters';
import { phoneCallAudio } from './callAudio';

function createRoomConnection(): RoomConnection {
  const peer = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const { sender } = peer.addTransceiver('audio', { direction: 'sendrecv' });
  const videoTransceiver = peer.addTransceiver('video', { direction: 'recvonly' });
  const remoteStream = new MediaStream();
  let microphoneStream: MediaStream | undefined;
  let isClosed = false;

  return {
    VideoView: ({ fit }) => (
      <RTCView streamURL={remoteStream.toURL()} objectFit={fit} style={StyleSheet.absoluteFill} />
    ),
    async createOffer() {
      const offer = await peer.createOffer();
      await peer.setLocalDescription(offer);
      return offer.sdp;
    },
    async acceptAnswer(sdp) {
      await peer.setRemoteDescription({ type: 'answer', sdp });
      if (videoTransceiver.receiver.track) {
        remoteStream.addTrack(videoTransceiver.receiver.track);
      }
    },
    async startMicrophone() {
      const stream = await mediaDevices.getUserMedia({ audio: true });
      if (isClosed || microphoneStream) {
        stream.release();
        return;
      }
      microphoneStream = stream;
      await sender.replaceTrack(stream.getAudioTracks()[0]);
    },
    setMicrophoneEnabled(isEnabled) {
      for (const track of microphoneStream?.getAudioTracks() ?? []) {
        track.enabled = isEnabled;
      }
    },
    getConnectionState: () => peer.connectionState,
    getStats: async () => (await peer.getStats()).values(),
    close() {
      isClosed = true;
      microphoneStream?.release();
      remoteStream.release(false);
      peer.close();
    },
  };
}

export const phoneCallAdapters: CallAdapters = { audio: phoneCallAudio, createRoomConnection };
