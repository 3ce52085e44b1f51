export default {
  en: {
    editDetails: "Edit details, photo and pin",
    work: "Your business",
    serviceCount: {
      zero: "None yet",
      one: "%{count} on offer",
      other: "%{count} on offer",
    },
    team: "Team",
    teamCount: {
      one: "Just you",
      other: "%{count} people",
    },
    hoursHint: "Each person’s week",
    whoseHours: "Whose hours?",
    timeOff: "Holidays and closures",
    timeOffHint: "For one person or the whole business",
    bookings: "Bookings",
    approve: "Approve bookings",
    approveHint: "Each request waits for your answer.",
    approveAtHome: "Always on for a home, so that you choose who sees your street.",
    home: "This address is a home",
    homeHint: "Only clients whose booking you approve see the street.",
    street: {
      hide: {
        title: "Hide your street?",
        message:
          "The map will show only your area, and new bookings will wait for your approval. Clients with a confirmed booking still see the street.",
        yes: "Hide it",
      },
      show: {
        title: "Show your street to everyone?",
        message: "Anyone who finds your business will see its full address and exact pin.",
        yes: "Show it",
      },
    },
    settings: "Settings",
    settingsHint: "Your profile, language and notifications",
  },
  es: {
    editDetails: "Editar datos, foto y ubicación",
    work: "Tu negocio",
    serviceCount: {
      zero: "Aún no hay ninguno",
      one: "%{count} disponible",
      other: "%{count} disponibles",
    },
    team: "Equipo",
    teamCount: {
      one: "Solo tú",
      other: "%{count} personas",
    },
    hoursHint: "La semana de cada persona",
    whoseHours: "¿Qué horario quieres cambiar?",
    timeOff: "Vacaciones y cierres",
    timeOffHint: "De una persona o de todo el negocio",
    bookings: "Reservas",
    approve: "Aprobar las reservas",
    approveHint: "Cada solicitud espera tu respuesta.",
    approveAtHome: "Siempre activo en un domicilio, para que decidas quién ve tu calle.",
    home: "La dirección es un domicilio",
    homeHint: "Solo ven la calle los clientes cuya reserva apruebes.",
    street: {
      hide: {
        title: "¿Ocultar tu calle?",
        message:
          "El mapa solo mostrará tu zona y las nuevas reservas esperarán tu aprobación. Los clientes con una cita confirmada seguirán viendo la calle.",
        yes: "Ocultarla",
      },
      show: {
        title: "¿Mostrar tu calle a todos?",
        message: "Cualquiera que encuentre tu negocio verá la dirección completa y la ubicación exacta.",
        yes: "Mostrarla",
      },
    },
    settings: "Ajustes",
    settingsHint: "Tu perfil, idioma y avisos",
  },
  fr: {
    editDetails: "Modifier les informations",
    work: "Votre établissement",
    serviceCount: {
      zero: "Aucune pour l’instant",
      one: "%{count} proposée",
      other: "%{count} proposées",
    },
    team: "Équipe",
    teamCount: {
      one: "Vous uniquement",
      other: "%{count} personnes",
    },
    hoursHint: "La semaine de chaque personne",
    whoseHours: "Quels horaires modifier ?",
    timeOff: "Congés et fermetures",
    timeOffHint: "Pour une personne ou toute l’équipe",
    bookings: "Réservations",
    approve: "Valider les réservations",
    approveHint: "Chaque demande attend votre réponse.",
    approveAtHome: "Toujours activé pour un domicile : vous choisissez qui voit votre rue.",
    home: "Cette adresse est un domicile",
    homeHint: "Seuls les clients dont vous validez la réservation voient la rue.",
    street: {
      hide: {
        title: "Masquer votre rue ?",
        message:
          "La carte n’indiquera que votre quartier et les nouvelles réservations attendront votre accord. Les clients dont le rendez-vous est confirmé verront toujours la rue.",
        yes: "La masquer",
      },
      show: {
        title: "Montrer votre rue à tous ?",
        message: "Toute personne qui trouve votre établissement verra son adresse complète et son emplacement exact.",
        yes: "La montrer",
      },
    },
    settings: "Réglages",
    settingsHint: "Profil, langue et notifications",
  },
};
