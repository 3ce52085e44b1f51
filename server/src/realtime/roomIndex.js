/** Which sockets are in which rooms. */
export const createRoomIndex = () => {
  const socketsByRoom = new Map();
  const roomsBySocket = new WeakMap();

  return {
    /** Puts a socket in these rooms and no others. */
    place: (socket, rooms) => {
      for (const room of roomsBySocket.get(socket) ?? []) {
        const sockets = socketsByRoom.get(room);
        sockets.delete(socket);
        if (sockets.size === 0) socketsByRoom.delete(room);
      }
      for (const room of rooms) socketsByRoom.set(room, (socketsByRoom.get(room) ?? new Set()).add(socket));
      roomsBySocket.set(socket, rooms);
    },
    socketsIn: (rooms) => new Set(rooms.flatMap((room) => [...(socketsByRoom.get(room) ?? [])])),
  };
};
