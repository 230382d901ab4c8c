export const settingsText = {
  'settings.alerts': 'Alerts',
  'settings.alerts.manage': 'Your alerts',
  'settings.alerts.caption': 'Create, pause and review them',
  'settings.about': 'About',
  'settings.version': 'Tickpane {version}',
} as const;
