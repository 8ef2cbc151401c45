export const RTCView = 'RTCView';

export const MediaStream = jest.fn(() => {
  const audioTracks = [{ kind: 'audio', enabled: true }];
  return { addTrack: jest.fn(), release: jest.fn(), getAudioTracks: () => audioTracks, toURL: () => 'stream-1' };
});

export const mediaDevices = { getUserMedia: jest.fn(async () => new MediaStream()) };

export const RTCPeerConnection = jest.fn(() => ({
  connectionState: 'connected',
  addTransceiver: jest.fn(kind => ({ sender: { replaceTrack: jest.fn() }, receiver: { track: { kind } } })),
  createOffer: async () => ({ type: 'offer', sdp: 'offer' }),
  setLocalDescription: jest.fn(),
  setRemoteDescription: jest.fn(),
  getStats: async () => new Map([['video', { type: 'inbound-rtp', framesDecoded: Date.now() }]]),
  close: jest.fn(),
}));
