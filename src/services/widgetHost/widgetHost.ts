export type WidgetHost = object;
