import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { EditorStackParamList } from '../../shared/navigation/editorParams';
import type { RootParamList } from '../../shared/navigation/routes';

export function useEditorNavigation() {
  return useNavigation<NativeStackNavigationProp<EditorStackParamList & RootParamList>>();
}
