export default {
  en: {
    role: {
      title: "Welcome to Citrine",
      question: "What brings you here?",
      hint: "Whichever you choose, you can also follow and book.",
      client: { title: "I want to book", detail: "Find salons and artists near you" },
      business: { title: "I run a business", detail: "Agenda, clients, cash and showcase" },
      staff: { title: "I’m joining a team", detail: "With an invite code from the owner" },
      otherAccount: "Use another account",
    },
    profile: {
      title: "Your profile",
      nameHint: "It appears on your bookings.",
      terms: "I accept the terms of use and have read the privacy policy",
    },
    place: {
      title: "Your area",
      question: "See what’s near you",
      why: "We use your location to show what’s nearby. Other people never see it.",
      locate: "Use my location",
      type: "Enter a city or postcode",
      problem: {
        denied: "Citrine can’t use your location. Enter a city or postcode instead.",
        unavailable: "We couldn’t find your location. Enter a city or postcode instead.",
      },
    },
  },
  es: {
    role: {
      title: "Te damos la bienvenida",
      question: "¿Qué te trae por aquí?",
      hint: "Elijas lo que elijas, también podrás seguir a negocios y reservar.",
      client: { title: "Quiero reservar", detail: "Encuentra salones y artistas cerca de ti" },
      business: { title: "Tengo un negocio", detail: "Agenda, clientes, caja y escaparate" },
      staff: { title: "Me uno a un equipo", detail: "Con un código de invitación del negocio" },
      otherAccount: "Usar otra cuenta",
    },
    profile: {
      title: "Tu perfil",
      nameHint: "Aparecerá en tus citas.",
      terms: "Acepto las condiciones de uso y he leído la política de privacidad",
    },
    place: {
      title: "Tu zona",
      question: "Descubre qué tienes cerca",
      why: "Usamos tu ubicación para mostrarte lo que hay cerca. Nadie más la ve.",
      locate: "Usar mi ubicación",
      type: "Escribir ciudad o código postal",
      problem: {
        denied: "Citrine no puede usar tu ubicación. Escribe una ciudad o un código postal.",
        unavailable: "No hemos podido localizarte. Escribe una ciudad o un código postal.",
      },
    },
  },
  fr: {
    role: {
      title: "Bienvenue sur Citrine",
      question: "Qu’est-ce qui vous amène ?",
      hint: "Dans tous les cas, vous pourrez aussi suivre des salons et réserver.",
      client: { title: "Je veux réserver", detail: "Trouvez des salons et des artistes près de chez vous" },
      business: { title: "Je gère un établissement", detail: "Agenda, clients, caisse et vitrine" },
      staff: { title: "Je rejoins une équipe", detail: "Avec un code d’invitation de l’établissement" },
      otherAccount: "Utiliser un autre compte",
    },
    profile: {
      title: "Votre profil",
      nameHint: "Il figurera sur vos rendez-vous.",
      terms: "J’accepte les conditions d’utilisation et j’ai lu la politique de confidentialité",
    },
    place: {
      title: "Autour de vous",
      question: "Découvrez votre quartier",
      why: "Votre position sert à afficher les adresses proches. Personne d’autre ne la voit.",
      locate: "Utiliser ma position",
      type: "Saisir une ville ou un code postal",
      problem: {
        denied: "Citrine n’a pas accès à votre position. Saisissez une ville ou un code postal.",
        unavailable: "Votre position est introuvable. Saisissez une ville ou un code postal.",
      },
    },
  },
};
