export default {
  en: {
    title: "Delete my account",
    sections: {
      inApp: {
        heading: "In the app",
        body: "Open Profile or, if you own a business, Manage and then Settings. Choose to delete your account and confirm. It happens at once and can’t be undone, so download your data first if you want a copy.",
      },
      byEmail: {
        heading: "Without the app",
        body: "Write to %{email} from your account’s e-mail address, or give us its phone number. We’ll check that the account is yours, then delete it.",
      },
      deleted: {
        heading: "What is deleted",
        body: "Your name, contact details, pictures, notes and follows. If you own a business, its address, clients, cash book and showcase are erased too.",
      },
      kept: {
        heading: "What stays",
        body: "Businesses keep the dates and amounts of your visits, under “Deleted user”. Upcoming bookings stay too, so cancel any that you won’t attend.",
      },
    },
  },
  es: {
    title: "Eliminar mi cuenta",
    sections: {
      inApp: {
        heading: "Desde la app",
        body: "Abre Perfil o, si tienes un negocio, Gestión y luego Ajustes. Elige eliminar tu cuenta y confirma. Es inmediato y no se puede deshacer, así que descarga antes tus datos si quieres una copia.",
      },
      byEmail: {
        heading: "Sin la app",
        body: "Escribe a %{email} desde el correo de tu cuenta, o indícanos su teléfono. Comprobaremos que la cuenta es tuya y la eliminaremos.",
      },
      deleted: {
        heading: "Qué se elimina",
        body: "Tu nombre, tus datos de contacto, tus fotos, tus notas y las cuentas que sigues. Si tienes un negocio, también se borran su dirección, sus clientes, su caja y su escaparate.",
      },
      kept: {
        heading: "Qué se conserva",
        body: "Los negocios conservan las fechas y los importes de tus visitas, como «Usuario eliminado». Las próximas citas también se mantienen: cancela antes aquellas a las que no vayas a ir.",
      },
    },
  },
  fr: {
    title: "Supprimer mon compte",
    sections: {
      inApp: {
        heading: "Dans l’application",
        body: "Ouvrez Profil ou, si vous gérez un établissement, Gestion puis Réglages. Choisissez de supprimer votre compte et confirmez. C’est immédiat et définitif, alors téléchargez d’abord vos données si vous en voulez une copie.",
      },
      byEmail: {
        heading: "Sans l’application",
        body: "Écrivez à %{email} depuis l’adresse de votre compte, ou indiquez-nous son numéro de téléphone. Nous vérifierons qu’il vous appartient avant de le supprimer.",
      },
      deleted: {
        heading: "Ce qui est supprimé",
        body: "Votre nom, vos coordonnées, vos photos, vos notes et vos abonnements. Si vous gérez un établissement, son adresse, ses clients, sa caisse et sa vitrine sont aussi effacés.",
      },
      kept: {
        heading: "Ce qui reste",
        body: "Les établissements gardent les dates et les montants de vos visites, sous le nom « Utilisateur supprimé ». Les rendez-vous à venir sont maintenus. Annulez d’abord ceux auxquels vous n’irez pas.",
      },
    },
  },
};
