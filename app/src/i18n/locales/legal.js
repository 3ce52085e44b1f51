export default {
  en: {
    title: "Legal and contact",
    pages: { terms: "Terms of use", privacy: "Privacy policy", contact: "Contact us" },
    cannotOpen: "Open %{url} in a browser.",
    suspended: "This business is suspended",
    suspendedHint: "Clients can’t find or book it. Existing bookings stand. Contact us to contest it.",
  },
  es: {
    title: "Información legal y contacto",
    pages: { terms: "Condiciones de uso", privacy: "Política de privacidad", contact: "Contacto" },
    cannotOpen: "Abre %{url} en un navegador.",
    suspended: "Este negocio está suspendido",
    suspendedHint:
      "Nadie puede encontrarlo ni pedir cita. Las citas reservadas se mantienen. Escríbenos para recurrir.",
  },
  fr: {
    title: "Informations légales et contact",
    pages: { terms: "Conditions d’utilisation", privacy: "Politique de confidentialité", contact: "Nous contacter" },
    cannotOpen: "Ouvrez %{url} dans un navigateur.",
    suspended: "Cet établissement est suspendu",
    suspendedHint:
      "Il n’est plus visible ni réservable. Les rendez-vous pris sont maintenus. Écrivez-nous pour contester.",
  },
};
