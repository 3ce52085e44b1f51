/** Tracks the other servers on the bus. Calls `onTimeout` when one has sent no heartbeat for `timeoutMs`. */
export const createPeerMonitor = (timeoutMs, onTimeout) => {
  const timersByPeerId = new Map();

  const removePeer = (peerId) => {
    clearTimeout(timersByPeerId.get(peerId));
    timersByPeerId.delete(peerId);
  };

  const expirePeer = (peerId) => {
    removePeer(peerId);
    onTimeout();
  };

  return {
    hasPeer: (peerId) => timersByPeerId.has(peerId),
    recordHeartbeat: (peerId) => {
      removePeer(peerId);
      timersByPeerId.set(peerId, setTimeout(expirePeer, timeoutMs, peerId));
    },
    removePeer,
    removeAllPeers: () => [...timersByPeerId.keys()].forEach(removePeer),
  };
};
