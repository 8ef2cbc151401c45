import { RootStack } from '../../navigation/navigators';
import { NetworkStatusScreen } from '../networkStatus/NetworkStatusScreen';
import { InternetScheduleScreen } from '../schedule/InternetScheduleScreen';
import { ScheduleRuleScreen } from '../schedule/ScheduleRuleScreen';
import { SocketsScreen } from '../sockets/SocketsScreen';

export const homeNetworkScreens = (
  <RootStack.Group>
    <RootStack.Screen name="InternetSchedule" component={InternetScheduleScreen} />
    <RootStack.Screen name="ScheduleRule" component={ScheduleRuleScreen} />
    <RootStack.Screen name="NetworkStatus" component={NetworkStatusScreen} />
    <RootStack.Screen name="Sockets" component={SocketsScreen} />
  </RootStack.Group>
);
