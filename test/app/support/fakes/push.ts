/** Tests set `permission`, `token` and `launchTap`, and read `shownNotifications`. */
export function createPushFakes() {
  const push = {
    permission: 'undetermined',
    token: null,
    launchTap: null,
    shownNotifications: [],
    /** Delivers a push in the foreground, and returns whether the app lets it show. */
    receivePush: null,

    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => (push.permission = 'granted')),
    openSystemSettings: jest.fn(async () => {}),
    getToken: async () => push.token,
    async showNotification(notification) {
      push.shownNotifications.push(notification);
    },
    onReceive(shouldShow) {
      push.receivePush = shouldShow;
      return () => {};
    },
    onTap(listener) {
      if (push.launchTap) listener(push.launchTap);
      push.launchTap = null;
      return () => {};
    },
  };
  return { push };
}
