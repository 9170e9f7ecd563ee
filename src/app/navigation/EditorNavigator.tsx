import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CycleScreen } from '../../screens/editor/CycleScreen';
import { MedicationFormScreen } from '../../screens/editor/MedicationFormScreen';
import { NotesSheet } from '../../screens/editor/NotesSheet';
import { PhasesScreen } from '../../screens/editor/PhasesScreen';
import { RepeatSheet } from '../../screens/editor/RepeatSheet';
import { ScheduleScreen } from '../../screens/editor/ScheduleScreen';
import { SoundScreen } from '../../screens/editor/SoundScreen';
import { StartChoiceSheet } from '../../screens/editor/StartChoiceSheet';
import type { EditorStackParamList } from '../../shared/navigation/editorParams';
import type { ScreenProps } from '../../shared/navigation/routes';
import { sheetScreenOptions } from '../../shared/ui/sheet/sheetScreenOptions';
import { EditorProvider } from '../../widgets/editor/EditorProvider';

const EditorStack = createNativeStackNavigator<EditorStackParamList>();

/** A nested stack, so that the draft lives exactly as long as the editor's route. */
export function EditorNavigator({ route }: ScreenProps<'MedicationEditor'>) {
  const medicationId = route.params?.medicationId;
  return (
    <EditorProvider key={medicationId} medicationId={medicationId}>
      <EditorStack.Navigator screenOptions={{ headerShown: false }}>
        <EditorStack.Screen name="EditorForm" component={MedicationFormScreen} />
        <EditorStack.Screen name="EditorSchedule" component={ScheduleScreen} />
        <EditorStack.Screen name="EditorCycle" component={CycleScreen} />
        <EditorStack.Screen name="EditorPhases" component={PhasesScreen} />
        <EditorStack.Screen name="EditorSound" component={SoundScreen} />
        <EditorStack.Group screenOptions={sheetScreenOptions}>
          <EditorStack.Screen name="EditorRepeat" component={RepeatSheet} />
          <EditorStack.Screen name="EditorNotes" component={NotesSheet} />
          <EditorStack.Screen name="EditorStartChoice" component={StartChoiceSheet} />
        </EditorStack.Group>
      </EditorStack.Navigator>
    </EditorProvider>
  );
}
