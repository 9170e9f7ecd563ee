import { EditorNavigator } from './EditorNavigator';
import { RootStack } from './RootStack';

export const editorRoutes = (
  <RootStack.Screen name="MedicationEditor" component={EditorNavigator} />
);
