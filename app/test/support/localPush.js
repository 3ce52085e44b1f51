export const LOCAL_PUSH_TOKEN = "local-push-token";

const addHandler = (handlers, handler) => {
  handlers.add(handler);
  return () => handlers.delete(handler);
};

/** A PushGateway without a server. `emitReceive` and `emitOpen` take a notice, at least `{type, targetPath}`. */
export const createLocalPush = () => {
  const receiveHandlers = new Set();
  const openHandlers = new Set();

  return {
    register: async () => LOCAL_PUSH_TOKEN,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => addHandler(openHandlers, handler),
    emitReceive: (notice) => receiveHandlers.forEach((handler) => handler(notice)),
    emitOpen: (notice) => openHandlers.forEach((handler) => handler(notice)),
  };
};
