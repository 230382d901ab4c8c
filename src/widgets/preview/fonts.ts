export const WIDGET_FONTS = {};
