import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RouteParameters = {
  Workspaces: undefined;
  /** The open workspace: map, layers, table, SQL and tools. */
  Workspace: undefined;
  LayerProperties: {layerId: string};
  Style: {layerId: string};
  Labels: {layerId: string};
  ImagePlacement: {layerId: string};
  /** `layerId` is the input layer to start with. */
  Analysis: {layerId?: string} | undefined;
  /** `layerId` is the base layer to start with, or the thematic layer to edit. */
  Thematic: {layerId?: string} | undefined;
  Reports: undefined;
  ReportEditor: {reportId: string};
  Scripts: undefined;
  ScriptEditor: {scriptId: string; line?: number};
  Projections: undefined;
  Connections: undefined;
  /** Without `connectionId` the form makes a new connection. */
  Connection: {connectionId?: string} | undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
