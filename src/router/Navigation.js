import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { About } from '../pages/About';
import { Calculator } from '../pages/Calculator/Calculator';
import { RestoreQuestion } from '../pages/common/backup/RestoreQuestion';
import { MaterialEditor } from '../pages/MaterialEditor/MaterialEditor';
import { Materials } from '../pages/Materials/Materials';
import { Record } from '../pages/Record/Record';
import { Records } from '../pages/Records/Records';
import { colors } from '../utils/look/theme';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const KEEP_PAGE_TITLE = { enabled: false };
const TAB_OPTIONS = { headerShown: false };
// Without `flex`, a browser would scroll the whole page and not just its form.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const inScene = ({ children }) => <Scene>{children}</Scene>;
const renderTabBar = (props) => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} screenLayout={inScene} tabBar={renderTabBar}>
      <Tab.Screen name="Calculator" component={Calculator} />
      <Tab.Screen name="Materials" component={Materials} />
      <Tab.Screen name="Records" component={Records} />
    </Tab.Navigator>
  );
}

export function Navigation() {
  return (
    <NavigationContainer theme={THEME} documentTitle={KEEP_PAGE_TITLE}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={inScene}>
          <Stack.Screen name="MaterialEditor" component={MaterialEditor} />
          <Stack.Screen name="Record" component={Record} />
          <Stack.Screen name="About" component={About} />
        </Stack.Group>
      </Stack.Navigator>
      <RestoreQuestion />
    </NavigationContainer>
  );
}
