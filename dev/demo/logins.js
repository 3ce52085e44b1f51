export const LOGINS = {
  client: { identifier: "elena@example.com", displayName: "Elena Ruiz", locale: "en", about: "Client" },
  owner: { identifier: "lucia@example.com", displayName: "Lucía", locale: "en", about: "Owns Estudio Alba" },
  staff: { identifier: "marco@example.com", displayName: "Marco", locale: "es", about: "Works there, in Spanish" },
  privateOwner: {
    identifier: "paula@example.com",
    displayName: "Paula",
    locale: "en",
    about: "Owns a private profile",
  },
  frenchClient: {
    identifier: "chloe@example.com",
    displayName: "Chloé Bernard",
    locale: "fr",
    about: "Client, in French",
  },
};

export const MODERATOR_EMAIL = "moderator@example.com";
