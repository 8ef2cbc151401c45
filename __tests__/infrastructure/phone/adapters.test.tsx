import '../../support/phone/nativeModules';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import Share from 'react-native-share';
import { MediaStream } from 'react-native-webrtc';
import { createPhoneAdapters } from '../../../src/infrastructure/adapters/phone';

const API_URL = 'http://127.0.0.1';
const CLIP = { url: `${API_URL}/clip`, fileName: 'clip.mp4', mimeType: 'video/mp4' };

const getLatestStream = () => MediaStream.mock.results.at(-1).value;

function mockDownload(status: number, bodyText = '') {
  BlobUtil.config.mockImplementation(({ path }) => ({
    fetch: async () => ({ info: () => ({ status }), path: () => path, json: async () => JSON.parse(bodyText) }),
  }));
}

describe.each([
  {
    platform: 'android',
    microphone: ['android.permission.RECORD_AUDIO'],
    location: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
  },
  { platform: 'ios', microphone: ['ios.permission.MICROPHONE'], location: ['ios.permission.LOCATION_WHEN_IN_USE'] },
])('on $platform', ({ platform, ...systemPermissions }) => {
  let adapters: ReturnType<typeof createPhoneAdapters>;

  beforeEach(() => {
    Platform.OS = platform;
    adapters = createPhoneAdapters(API_URL);
  });

  test.each(['microphone', 'location'])('requests the system permissions for %s', async name => {
    await adapters.permissions.requestPermission(name);

    expect(requestMultiple).toHaveBeenCalledWith(systemPermissions[name]);
  });

  test('counts approximate location as granted', async () => {
    checkMultiple.mockResolvedValueOnce({ precise: 'denied', approximate: 'granted' });

    expect(await adapters.permissions.checkPermission('location')).toBe('granted');
  });

  test('stores the token so that a locked phone can read it', async () => {
    await adapters.tokenStorage.saveToken('session-token');

    expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('loads the token that this installation saved', async () => {
    adapters.storage.items.clear();

    await adapters.tokenStorage.saveToken('session-token');

    expect(await adapters.tokenStorage.loadToken()).toBe('session-token');
  });

  test('discards the token of a previous installation', async () => {
    adapters.storage.items.clear();

    expect(await adapters.tokenStorage.loadToken()).toBeNull();
    expect(resetGenericPassword).toHaveBeenCalledTimes(1);
  });

  test('probes our own server for reachability', () => {
    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: `${API_URL}/health`,
      useNativeReachability: false,
    });
  });

  test.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
  ])('reports network state %j as connected=%s', (state, expected) => {
    const listener = jest.fn();
    adapters.network.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('copies text to the clipboard', () => {
    adapters.share.copyText('linden-4810');

    expect(Clipboard.setString).toHaveBeenCalledWith('linden-4810');
  });

  test('shares a downloaded file from the cache', async () => {
    mockDownload(200);

    await adapters.share.shareFile(CLIP);

    expect(Share.open.mock.lastCall[0]).toMatchObject({ url: 'file:///cache/shared/clip.mp4', type: 'video/mp4' });
  });

  test.each([
    ['not_found', 404, '{"code": "not_found"}'],
    ['network_error', 502, '<html>Bad Gateway</html>'],
  ])('reports %s for a download with status %d', async (code, status, bodyText) => {
    mockDownload(status, bodyText);

    await expect(adapters.share.shareFile(CLIP)).rejects.toMatchObject({ code });
  });

  test('shows the video track of the room', async () => {
    await adapters.call.createRoomConnection().acceptAnswer('answer');

    expect(getLatestStream().addTrack).toHaveBeenCalledWith({ kind: 'video' });
  });

  test('mutes the microphone track', async () => {
    const connection = adapters.call.createRoomConnection();
    await connection.startMicrophone();

    connection.setMicrophoneEnabled(false);

    expect(getLatestStream().getAudioTracks()).toMatchObject([{ enabled: false }]);
  });

  test('releases a microphone that starts after the call has ended', async () => {
    const connection = adapters.call.createRoomConnection();
    const microphoneStart = connection.startMicrophone();

    connection.close();
    await microphoneStart;

    expect(getLatestStream().release).toHaveBeenCalledTimes(1);
  });

  test('gives the player its start position in milliseconds', () => {
    render(<adapters.VideoSurface uri={`${API_URL}/archive.m3u8`} startPositionSeconds={1.5} />);

    expect(screen.root.props.source.startPosition).toBe(1500);
  });

  test('gives the date wheel a 24-hour locale', () => {
    render(<adapters.DateWheel mode="time" value={new Date()} language="en" />);

    expect(screen.root.props).toMatchObject({ locale: 'en-GB', is24hourSource: 'locale' });
  });
});
