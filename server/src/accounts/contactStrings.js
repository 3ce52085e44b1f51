export const contactStrings = {
  en: {
    subject: "Your Citrine sign-in has changed",
    text: "%{identifier} no longer signs in to your Citrine account. If you didn’t change it, tell us: %{url}",
    footer: "If it was you, there’s nothing else to do.",
  },
  es: {
    subject: "Tu acceso a Citrine ha cambiado",
    text: "%{identifier} ya no da acceso a tu cuenta de Citrine. Si no has hecho este cambio, avísanos: %{url}",
    footer: "Si has sido tú, no tienes que hacer nada más.",
  },
  fr: {
    subject: "Votre identifiant Citrine a changé",
    text: "%{identifier} ne donne plus accès à votre compte Citrine. Ce n’était pas vous ? Prévenez-nous : %{url}",
    footer: "Si c’était bien vous, vous n’avez rien à faire.",
  },
};
