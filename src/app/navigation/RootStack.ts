import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from '../../shared/navigation/routes';

export const RootStack = createNativeStackNavigator<RootParamList>();
