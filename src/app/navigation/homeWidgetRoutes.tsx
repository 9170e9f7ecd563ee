import { HomeWidgetScreen } from '../../screens/homeWidget/HomeWidgetScreen';
import { RootStack } from './RootStack';

export const homeWidgetRoutes = <RootStack.Screen name="HomeWidget" component={HomeWidgetScreen} />;
