export default {
  en: {
    title: "Week",
    open: "%{name}’s week",
    previous: "Previous week",
    next: "Next week",
    changeMember: "Choose a team member",
    openDay: "Open %{day}",
  },
  es: {
    title: "Semana",
    open: "Semana de %{name}",
    previous: "Semana anterior",
    next: "Semana siguiente",
    changeMember: "Elegir profesional",
    openDay: "Abrir el %{day}",
  },
  fr: {
    title: "Semaine",
    open: "Voir la semaine : %{name}",
    previous: "Semaine précédente",
    next: "Semaine suivante",
    changeMember: "Choisir un membre de l’équipe",
    openDay: "Ouvrir le %{day}",
  },
};
