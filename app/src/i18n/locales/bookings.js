export default {
  en: {
    upcoming: "Upcoming",
    past: "Past",
    serviceWith: "%{service} with %{name}",
    noneUpcoming: "You have no upcoming bookings",
    nonePast: "Your past visits will be listed here",
    discover: "Find somewhere nearby",
    noMapsApp: "This device has no maps app to open.",
  },
  es: {
    upcoming: "Próximas",
    past: "Pasadas",
    serviceWith: "%{service} con %{name}",
    noneUpcoming: "No tienes citas próximas",
    nonePast: "Aquí verás tus citas pasadas",
    discover: "Buscar cerca de ti",
    noMapsApp: "Este dispositivo no tiene ninguna app de mapas.",
  },
  fr: {
    upcoming: "À venir",
    past: "Passés",
    serviceWith: "%{service} avec %{name}",
    noneUpcoming: "Aucun rendez-vous à venir",
    nonePast: "Vos rendez-vous passés apparaîtront ici",
    discover: "Trouver un salon à proximité",
    noMapsApp: "Aucune application de cartes n’est installée sur cet appareil.",
  },
};
