export default {
  en: {
    language: "Language",
    legal: "Legal information",
    operator: "Who runs this service",
    errors: {
      notFound: {
        title: "There’s nothing here",
        hint: "The link may be mistyped, or this page is no longer available.",
      },
      forbidden: {
        title: "This form has expired",
        hint: "Nothing was changed. Go back, reload the page and try again.",
      },
      conflict: {
        title: "Someone got there first",
        hint: "This has changed since you opened it. Go back and reload the page.",
      },
      tooOften: { title: "Too many requests", hint: "Wait a minute, then try again." },
      badRequest: { title: "That request couldn’t be read", hint: "Go back, check it and try again." },
      internal: { title: "Something went wrong on our side", hint: "Try again in a moment." },
    },
  },
  es: {
    language: "Idioma",
    legal: "Información legal",
    operator: "Quién presta este servicio",
    errors: {
      notFound: {
        title: "Aquí no hay nada",
        hint: "Puede que el enlace esté mal escrito o que la página ya no esté disponible.",
      },
      forbidden: {
        title: "El formulario ha caducado",
        hint: "No se ha cambiado nada. Vuelve atrás, recarga la página e inténtalo de nuevo.",
      },
      conflict: {
        title: "Alguien se te ha adelantado",
        hint: "Esto ha cambiado desde que lo abriste. Vuelve atrás y recarga la página.",
      },
      tooOften: { title: "Demasiadas peticiones", hint: "Espera un minuto y vuelve a intentarlo." },
      badRequest: { title: "No se ha podido leer la petición", hint: "Vuelve atrás, revísala e inténtalo de nuevo." },
      internal: { title: "Algo ha fallado por nuestra parte", hint: "Vuelve a intentarlo en un momento." },
    },
  },
  fr: {
    language: "Langue",
    legal: "Informations légales",
    operator: "Qui exploite ce service",
    errors: {
      notFound: {
        title: "Il n’y a rien ici",
        hint: "Le lien est peut-être erroné, ou cette page n’est plus disponible.",
      },
      forbidden: {
        title: "Ce formulaire a expiré",
        hint: "Rien n’a été modifié. Revenez en arrière, rechargez la page et réessayez.",
      },
      conflict: {
        title: "Quelqu’un vous a devancé",
        hint: "La page a changé depuis son ouverture. Revenez en arrière et rechargez-la.",
      },
      tooOften: { title: "Trop de requêtes", hint: "Patientez une minute, puis réessayez." },
      badRequest: { title: "Cette requête est illisible", hint: "Revenez en arrière, vérifiez-la et réessayez." },
      internal: { title: "Une erreur s’est produite de notre côté", hint: "Réessayez dans un instant." },
    },
  },
};
