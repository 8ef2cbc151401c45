import { RootStack } from '../../navigation/navigators';
import { NetworkStatusScreen } from '../networkStatus/NetworkStatusScreen';
import { InternetScheduleScreen } from '../schedule/InternetScheduleScreen';
import { ScheduleRuleScreen } from '../schedule/ScheduleRuleScreen';
import { SocketsScreen } from '../sockets/SocketsScreen';
import type { RuleDraft } from '../../../domain/schedule';

export type HomeNetworkRoutes = {
  InternetSchedule: undefined;
  ScheduleRule: { rule: RuleDraft } | undefined;
  NetworkStatus: undefined;
  Sockets: undefined;
};

export const homeNetworkScreens = (
  <RootStack.Group>
    <RootStack.Screen name="InternetSchedule" component={InternetScheduleScreen} />
    <RootStack.Screen name="ScheduleRule" component={ScheduleRuleScreen} />
    <RootStack.Screen name="NetworkStatus" component={NetworkStatusScreen} />
    <RootStack.Screen name="Sockets" component={SocketsScreen} />
  </RootStack.Group>
);
