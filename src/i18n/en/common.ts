export const commonText = {
  'common.appName': 'Tickpane',
  'common.back': 'Back',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.delete': 'Delete',
  'common.done': 'Done',
  'common.edit': 'Edit',
  'common.loading': 'Loading',
  'common.retry': 'Retry',
  'common.save': 'Save',
  'common.undo': 'Undo',
  'common.seePlans': 'See plans',
  'common.upgradeToView': 'Upgrade to view',
  'common.disclaimer':
    'Tickpane gives information only. It offers no investment advice, brokerage service or trade execution. Data may be delayed or unavailable.',

  'tabs.watchlists': 'Watchlists',
  'tabs.market': 'Market',
  'tabs.widgets': 'Widgets',
  'tabs.portfolio': 'Portfolio',
  'tabs.settings': 'Settings',

  'sheet.discardQuestion': 'Discard your changes?',
  'sheet.dismiss': 'Dismiss',
  'sheet.typeToConfirm': 'Type {text} to confirm',
  'sheet.discard': 'Discard',
  'sheet.keepEditing': 'Keep editing',

  'quote.asOf': 'as of {time}',
  'quote.delayed': 'Delayed',
  'quote.unavailable': 'No price yet',

  'offline.title': 'Offline',
  'offline.message': 'Data isn’t updating',

  'storage.writeFailed': 'Not saved',
  'storage.writeFailedMessage': 'Your phone may be out of space',
  'storage.unreadable': 'Some saved data couldn’t be read',
  'storage.unreadableMessage': 'It has been kept as it was',

  'error.title': 'Couldn’t load this',
  'error.unreachable': 'Tickpane can’t reach its server. Check your connection and try again.',
  'error.unexpected': 'Something went wrong. Please try again.',
  'error.link': 'This link can’t be opened.',
  'error.crashTitle': 'Something went wrong',
  'error.crashMessage': 'Your lists and widgets are safe. Try opening this screen again.',

  'notFound.title': 'Nothing here',
  'notFound.message': 'This link doesn’t lead anywhere in Tickpane.',
  'notFound.action': 'Go to Watchlists',
} as const;
