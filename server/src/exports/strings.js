import { createTranslator } from "@citrine/core/translator";

export const translatorFor = createTranslator({
  en: {
    clients: {
      file: "clients",
      name: "Name",
      phone: "Phone",
      email: "E-mail",
      notes: "Notes",
      visitCount: "Visits",
      noShowCount: "No-shows",
      lastVisitAt: "Last visit",
      totalSpent: "Total spent (%{currency})",
    },
  },
  es: {
    clients: {
      file: "clientes",
      name: "Nombre",
      phone: "Teléfono",
      email: "Correo electrónico",
      notes: "Notas",
      visitCount: "Visitas",
      noShowCount: "Ausencias",
      lastVisitAt: "Última visita",
      totalSpent: "Gasto total (%{currency})",
    },
  },
  fr: {
    clients: {
      file: "clients",
      name: "Nom",
      phone: "Téléphone",
      email: "E-mail",
      notes: "Notes",
      visitCount: "Visites",
      noShowCount: "Absences",
      lastVisitAt: "Dernière visite",
      totalSpent: "Total dépensé (%{currency})",
    },
  },
});
