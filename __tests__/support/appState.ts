import { AppState } from 'react-native';
import { ListenerSet } from '../../src/domain/listeners';

const appStateChanges = new ListenerSet<string>();

AppState.addEventListener.mockImplementation((_, listener) => ({ remove: appStateChanges.subscribe(listener) }));

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  appStateChanges.emit(state);
}

beforeEach(() => {
  AppState.currentState = 'active';
});
