import { DefaultSoundScreen } from '../../screens/reminders/DefaultSoundScreen';
import { ReminderCheckScreen } from '../../screens/reminders/ReminderCheckScreen';
import { RootStack } from './RootStack';

export const reminderRoutes = (
  <>
    <RootStack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
    <RootStack.Screen name="DefaultSound" component={DefaultSoundScreen} />
  </>
);
