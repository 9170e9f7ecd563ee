export type HomeWidgetParamList = {
  HomeWidget: undefined;
};
