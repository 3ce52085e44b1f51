/** The sentence that says whether the client is notified of a change. Empty for a walk-in. */
export const describeClientNotice = (t, { clientId, clientName }) =>
  clientName && t(clientId ? "appointment.willBeTold" : "appointment.wontBeTold", { name: clientName });
