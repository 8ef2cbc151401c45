import { StackActions, useNavigation } from '@react-navigation/native';

/** Closes the caller's own screen after a request. `goBack` would close a call that has opened over it meanwhile. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
}
