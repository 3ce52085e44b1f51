export default {
  en: {
    title: "Contact",
    sections: {
      booking: {
        heading: "About a booking",
        body: "The business can help you fastest. Open the booking in the app to call them.",
      },
      support: {
        heading: "About Citrine",
        body: "For help with the app, a question about your data or to contest a moderation decision, write to %{email}. We will never ask for your sign-in code.",
      },
      report: {
        heading: "Something that shouldn’t be here",
        body: "Report a post, story or business from its menu in the app, or send us its link.",
      },
    },
  },
  es: {
    title: "Contacto",
    sections: {
      booking: {
        heading: "Sobre una cita",
        body: "Lo más rápido es hablar con el negocio. Abre la cita en la app para llamar.",
      },
      support: {
        heading: "Sobre Citrine",
        body: "Si necesitas ayuda con la app, tienes dudas sobre tus datos o quieres recurrir una decisión de moderación, escribe a %{email}. Nunca te pediremos tu código de acceso.",
      },
      report: {
        heading: "Algo que no debería estar aquí",
        body: "Denuncia una publicación, una historia o un negocio desde su menú en la app, o envíanos su enlace.",
      },
    },
  },
  fr: {
    title: "Nous contacter",
    sections: {
      booking: {
        heading: "Au sujet d’un rendez-vous",
        body: "Le plus rapide est de joindre l’établissement. Ouvrez le rendez-vous dans l’application pour l’appeler.",
      },
      support: {
        heading: "Au sujet de Citrine",
        body: "Pour obtenir de l’aide, poser une question sur vos données ou contester une décision de modération, écrivez à %{email}. Nous ne vous demanderons jamais votre code de connexion.",
      },
      report: {
        heading: "Un contenu qui n’a pas sa place ici",
        body: "Signalez une publication, une story ou un établissement depuis son menu dans l’application, ou envoyez-nous son lien.",
      },
    },
  },
};
