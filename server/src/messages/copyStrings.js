export const copyStrings = {
  en: {
    footer: "Open Citrine for the latest details. You can turn these messages off in the app’s notification settings.",
  },
  es: {
    footer:
      "Abre Citrine para ver la información al día. Puedes desactivar estos mensajes en los ajustes de notificaciones de la app.",
  },
  fr: {
    footer:
      "Ouvrez Citrine pour voir les informations à jour. Vous pouvez désactiver ces messages dans les réglages de notification de l’application.",
  },
};
