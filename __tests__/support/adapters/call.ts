export function createFakeCallAdapters() {
  const connection = {
    VideoView: () => null,
    createOffer: jest.fn(async () => 'offer'),
    acceptAnswer: jest.fn(async () => {}),
    startMicrophone: jest.fn(async () => {}),
    setMicrophoneEnabled: jest.fn(),
    getConnectionState: jest.fn(() => 'connected'),
    getStats: jest.fn(async () => [{ type: 'inbound-rtp', framesDecoded: Date.now() }]),
    close: jest.fn(),
  };
  return {
    connection,
    createRoomConnection: jest.fn(() => connection),
    audio: {
      startRingtone: jest.fn(),
      stopRingtone: jest.fn(),
      startConversation: jest.fn(),
      stopConversation: jest.fn(),
      setSpeakerEnabled: jest.fn(),
    },
  };
}
