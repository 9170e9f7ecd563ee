export type ReminderParamList = {
  ReminderCheck: undefined;
  DefaultSound: undefined;
};
