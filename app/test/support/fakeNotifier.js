/** A notifier with permission granted. Calling `cancel(id)` also imitates the system firing that notification. */
export const createFakeNotifier = () => {
  const scheduledIds = new Set();

  return {
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => {}),
    setChannelNames: jest.fn(async () => {}),
    show: jest.fn(async () => {}),
    schedule: jest.fn(async ({ id }) => scheduledIds.add(id)),
    cancel: async (id) => scheduledIds.delete(id),
    getScheduledIds: async () => [...scheduledIds],
    setBadgeCount: jest.fn(async () => {}),
    clear: async () => scheduledIds.clear(),
    onOpen: jest.fn(() => () => {}),
  };
};
