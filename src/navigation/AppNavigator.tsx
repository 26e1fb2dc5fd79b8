import {DarkTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {theme} from '../theme';
import {navigationRef} from './navigationRef';
import {RouteFrame} from './RouteFrame';
import type {RouteParameters} from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: theme.colors.background},
};

/** A screen's modules are evaluated when it is first shown. */
const SCREEN_LOADERS = {
  Workspaces: () => require('../screens/WorkspacesScreen').WorkspacesScreen,
  Workspace: () => require('../screens/WorkspaceScreen').WorkspaceScreen,
  LayerProperties: () => require('../screens/LayerPropertiesScreen').LayerPropertiesScreen,
  Style: () => require('../screens/StyleScreen').StyleScreen,
  Labels: () => require('../screens/LabelsScreen').LabelsScreen,
  ImagePlacement: () => require('../screens/ImagePlacementScreen').ImagePlacementScreen,
  Analysis: () => require('../screens/AnalysisScreen').AnalysisScreen,
  Thematic: () => require('../screens/ThematicScreen').ThematicScreen,
  Reports: () => require('../screens/ReportsScreen').ReportsScreen,
  ReportEditor: () => require('../screens/ReportEditorScreen').ReportEditorScreen,
  Scripts: () => require('../screens/ScriptsScreen').ScriptsScreen,
  ScriptEditor: () => require('../screens/ScriptEditorScreen').ScriptEditorScreen,
  Projections: () => require('../screens/ProjectionsScreen').ProjectionsScreen,
  Connections: () => require('../screens/ConnectionsScreen').ConnectionsScreen,
  Connection: () => require('../screens/ConnectionScreen').ConnectionScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  About: () => require('../screens/AboutScreen').AboutScreen,
} satisfies Record<keyof RouteParameters, () => unknown>;

const ROUTE_NAMES = Object.keys(SCREEN_LOADERS) as (keyof RouteParameters)[];

function renderRouteFrame({children}: {children: ReactNode}) {
  return <RouteFrame>{children}</RouteFrame>;
}

export function AppNavigator() {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}
    >
      <Stack.Navigator
        initialRouteName="Workspaces"
        screenLayout={renderRouteFrame}
        screenOptions={({route}) => ({
          headerShown: false,
          animation: 'slide_from_right',
          // The swipe that goes back would compete with panning the map.
          gestureEnabled: route.name !== 'Workspace',
          fullScreenGestureEnabled: false,
        })}
      >
        {ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name} getComponent={SCREEN_LOADERS[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
