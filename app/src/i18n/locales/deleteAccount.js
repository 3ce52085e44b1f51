export default {
  en: {
    title: "Delete account",
    warning: "This can’t be undone",
    warningHint: "Here’s what will happen. We’ll ask you once more before deleting anything.",
    backup: "First, keep a copy",
    clientList: "Download the client list",
    clientListHint: "%{business}, as a spreadsheet",
    personal: "Your account",
    effects: {
      business: {
        title: "The business will be erased",
        detail:
          "With its address, services, clients, cash book and photos. Clients keep only its name on their bookings, unless it includes yours.",
      },
      cancelled: {
        title: {
          one: "%{count} upcoming appointment will be cancelled",
          other: "%{count} upcoming appointments will be cancelled",
        },
        detail: "We’ll tell the clients who use Citrine. Let the others know yourself first.",
      },
      team: {
        title: { one: "%{count} team member will lose access", other: "%{count} team members will lose access" },
        detail: "Personal accounts won’t be deleted.",
      },
      membership: { title: "You’ll leave the team", detail: "Your name will be removed from its agenda and history." },
      reassigned: {
        title: {
          one: "%{count} upcoming appointment will need cover",
          other: "%{count} upcoming appointments will need cover",
        },
        detail: "Nothing will be cancelled. We’ll ask the owner to find someone else.",
      },
      bookings: {
        title: {
          one: "%{count} upcoming booking won’t be cancelled",
          other: "%{count} upcoming bookings won’t be cancelled",
        },
        detail: "You won’t get reminders. If you’re not going, cancel first in Bookings.",
      },
      profile: {
        title: "Your profile will be erased",
        detail: "Name, photos, e-mail, phone, follows and muted accounts.",
      },
      history: {
        title: "Businesses will see “Deleted user”",
        detail: "Your visits stay in their books, without your details or notes.",
      },
      sessions: {
        title: "You’ll be signed out everywhere",
        detail: "You can sign up again later, with an empty account.",
      },
    },
    submit: "Delete my account",
    question: "Delete your account for good?",
    message: "Your data will be erased now, and we can’t bring it back.",
    ownerMessage: "Your data will be erased now, along with %{businesses}. We can’t bring any of it back.",
    yes: "Yes, delete",
    no: "Keep it",
    done: "Your account has been deleted",
    doneHint: "Thank you for using Citrine. You’re welcome back any time.",
  },
  es: {
    title: "Eliminar cuenta",
    warning: "No se puede deshacer",
    warningHint: "Esto es lo que pasará. Te pediremos confirmación antes de borrar nada.",
    backup: "Antes, guarda una copia",
    clientList: "Descargar la lista de clientes",
    clientListHint: "%{business}, en una hoja de cálculo",
    personal: "Tu cuenta",
    effects: {
      business: {
        title: "Se borrará el negocio",
        detail:
          "Con su dirección, servicios, clientes, caja y fotos. En las citas de tus clientes solo quedará el nombre del negocio, salvo que incluya el tuyo.",
      },
      cancelled: {
        title: { one: "Se cancelará %{count} cita futura", other: "Se cancelarán %{count} citas futuras" },
        detail: "Avisaremos a los clientes que usan Citrine. A los demás, avísales tú antes.",
      },
      team: {
        title: {
          one: "%{count} persona del equipo perderá el acceso",
          other: "%{count} personas del equipo perderán el acceso",
        },
        detail: "Las cuentas personales no se eliminarán.",
      },
      membership: { title: "Saldrás del equipo", detail: "Tu nombre desaparecerá de su agenda y su historial." },
      reassigned: {
        title: { one: "Quedará %{count} cita por reasignar", other: "Quedarán %{count} citas por reasignar" },
        detail: "No se cancelará nada. Avisaremos al negocio para que busque a otra persona.",
      },
      bookings: {
        title: { one: "Tienes %{count} cita que no se cancelará", other: "Tienes %{count} citas que no se cancelarán" },
        detail: "No recibirás recordatorios. Si no vas a ir, cancela antes desde tus citas.",
      },
      profile: {
        title: "Se borrará tu perfil",
        detail: "Nombre, fotos, correo, móvil y cuentas seguidas o silenciadas.",
      },
      history: {
        title: "Los negocios verán «Usuario eliminado»",
        detail: "Tus visitas seguirán en su historial, sin tus datos ni tus notas.",
      },
      sessions: {
        title: "Se cerrarán todas tus sesiones",
        detail: "Podrás registrarte de nuevo, con una cuenta vacía.",
      },
    },
    submit: "Eliminar mi cuenta",
    question: "¿Eliminar tu cuenta para siempre?",
    message: "Tus datos se borrarán ahora y no podremos recuperarlos.",
    ownerMessage: "Tus datos se borrarán ahora, junto con %{businesses}. No podremos recuperar nada.",
    yes: "Sí, eliminar",
    no: "Conservarla",
    done: "Hemos eliminado tu cuenta",
    doneHint: "Gracias por usar Citrine. Vuelve cuando quieras.",
  },
  fr: {
    title: "Supprimer le compte",
    warning: "Cette action est définitive",
    warningHint: "Voici ce qui va se passer. Nous vous demanderons une dernière confirmation.",
    backup: "Gardez d’abord une copie",
    clientList: "Télécharger le fichier clients",
    clientListHint: "%{business}, au format tableur",
    personal: "Votre compte",
    effects: {
      business: {
        title: "L’établissement sera effacé",
        detail:
          "Avec son adresse, ses prestations, ses clients, sa caisse et ses photos. Seul son nom restera sur les rendez-vous des clients, sauf s’il contient le vôtre.",
      },
      cancelled: {
        title: {
          one: "%{count} rendez-vous à venir sera annulé",
          other: "%{count} rendez-vous à venir seront annulés",
        },
        detail: "Nous préviendrons les clients qui utilisent Citrine. Pensez à avertir les autres avant.",
      },
      team: {
        title: {
          one: "%{count} membre de l’équipe perdra son accès",
          other: "%{count} membres de l’équipe perdront leur accès",
        },
        detail: "Les comptes personnels seront conservés.",
      },
      membership: {
        title: "Vous quitterez l’équipe",
        detail: "Votre nom disparaîtra de son agenda et de son historique.",
      },
      reassigned: {
        title: { one: "%{count} rendez-vous sera à réattribuer", other: "%{count} rendez-vous seront à réattribuer" },
        detail: "Rien ne sera annulé. Nous inviterons l’établissement à vous remplacer.",
      },
      bookings: {
        title: {
          one: "%{count} rendez-vous à venir sera maintenu",
          other: "%{count} rendez-vous à venir seront maintenus",
        },
        detail: "Vous ne recevrez plus de rappel. Si vous n’y allez pas, annulez d’abord depuis vos rendez-vous.",
      },
      profile: {
        title: "Votre profil sera effacé",
        detail: "Nom, photos, e-mail, téléphone, abonnements et comptes en sourdine.",
      },
      history: {
        title: "Les établissements verront « Utilisateur supprimé »",
        detail: "Vos visites resteront dans leur historique, sans vos coordonnées ni vos notes.",
      },
      sessions: {
        title: "Tous vos appareils seront déconnectés",
        detail: "Vous pourrez vous réinscrire, avec un compte vierge.",
      },
    },
    submit: "Supprimer mon compte",
    question: "Supprimer définitivement votre compte ?",
    message: "Vos données seront effacées immédiatement, sans retour possible.",
    ownerMessage:
      "Vos données et celles de votre activité (%{businesses}) seront effacées immédiatement, sans retour possible.",
    yes: "Supprimer",
    no: "Le garder",
    done: "Votre compte a été supprimé",
    doneHint: "Merci d’avoir utilisé Citrine. Revenez quand vous voulez.",
  },
};
