import { moderationStrings } from "./moderationStrings.js";

export const noticeStrings = {
  en: {
    ...moderationStrings.en,
    when: "%{day} at %{time}",
    deletedUser: "Deleted user",
    deletedBusiness: "Deleted business",
    theBusiness: "The business",
    walkIn: "Walk-in",
    business_booked: { title: "%{business} booked you in", body: "%{service} with %{staff}, %{when}." },
    business_confirmed: { title: "Booking confirmed", body: "%{business} expects you on %{when} for %{service}." },
    business_moved: { title: "%{business} changed your booking", body: "%{service} is now on %{when}, with %{staff}." },
    business_cancelled: { title: "Booking cancelled", body: "%{business} cancelled %{service} on %{when}." },
    business_closed: {
      title: "Booking cancelled",
      body: "%{business} has left Citrine, so %{service} on %{when} is cancelled.",
    },
    request_lapsed: {
      title: "Request not answered",
      body: "%{business} did not confirm %{service} on %{when}, so it was cancelled.",
    },
    reminder_24h: { title: "Your booking at %{business}", body: "%{service} with %{staff}, %{when}." },
    reminder_2h: { title: "See you soon at %{business}", body: "%{service} with %{staff}, %{when}." },
    reminder_local: { title: "Your booking at %{business}", body: "%{service}, %{when}. Tap to check your booking." },
    slot_freed: {
      title: "A time opened up at %{business}",
      body: "%{service}, %{day}. Book soon: the first to confirm has it.",
    },
    team_booked: { title: "New booking", body: "%{person}: %{service} with %{staff}, %{when}." },
    team_requested: { title: "Booking to approve", body: "%{person} asks for %{service} with %{staff}, %{when}." },
    team_moved: { title: "Booking moved", body: "%{person}: %{service} is now on %{when}, with %{staff}." },
    team_cancelled: { title: "Booking cancelled", body: "%{person}: %{service} with %{staff}, %{when}." },
    team_client_deleted: {
      title: "A client deleted their account",
      body: "%{person}: %{service} on %{when} is still in the agenda.",
    },
    team_member_deleted: {
      title: "A team member deleted their account",
      body: "Their bookings need someone else, starting with %{service} on %{when}.",
    },
    team_request_lapsed: { title: "Request lapsed", body: "Nobody answered %{person} about %{service} on %{when}." },
    business_series_booked: {
      title: "%{business} booked your regular visits",
      body: "%{visitCount} visits for %{service} with %{staff}, starting %{when}.",
    },
    business_series_cancelled: {
      title: "Bookings cancelled",
      body: "%{business} cancelled %{visitCount} visits for %{service}, starting %{when}.",
    },
    team_series_booked: {
      title: "New regular booking",
      body: "%{person}: %{visitCount} visits for %{service} with %{staff}, starting %{when}.",
    },
    team_series_cancelled: {
      title: "Bookings cancelled",
      body: "%{person}: %{visitCount} visits for %{service}, starting %{when}.",
    },
    new_post: { title: "New from %{business}", body: "Have a look at their latest work." },
    follow_accepted: { title: "%{business} accepted your request", body: "You can now see their posts and stories." },
    follow_request: { title: "Follow request", body: "%{person} wants to follow %{business}." },
  },
  es: {
    ...moderationStrings.es,
    when: { one: "%{day} a la %{time}", other: "%{day} a las %{time}" },
    deletedUser: "Usuario eliminado",
    deletedBusiness: "Negocio eliminado",
    theBusiness: "El negocio",
    walkIn: "Cliente de paso",
    business_booked: { title: "%{business} te ha dado cita", body: "%{service} con %{staff}, el %{when}." },
    business_confirmed: { title: "Cita confirmada", body: "%{business} te espera el %{when}: %{service}." },
    business_moved: { title: "%{business} ha cambiado tu cita", body: "%{service} pasa al %{when}, con %{staff}." },
    business_cancelled: { title: "Cita cancelada", body: "%{business} ha cancelado tu cita del %{when}: %{service}." },
    business_closed: {
      title: "Cita cancelada",
      body: "%{business} ha dejado Citrine y se ha cancelado tu cita del %{when}: %{service}.",
    },
    request_lapsed: {
      title: "Solicitud sin respuesta",
      body: "%{business} no confirmó tu cita del %{when} (%{service}) y se ha cancelado.",
    },
    reminder_24h: { title: "Tu cita en %{business}", body: "%{service} con %{staff}, el %{when}." },
    reminder_2h: { title: "Se acerca tu cita en %{business}", body: "%{service} con %{staff}, el %{when}." },
    reminder_local: { title: "Tu cita en %{business}", body: "%{service}, el %{when}. Toca para comprobar tu cita." },
    slot_freed: {
      title: "Hay un hueco libre en %{business}",
      body: "%{service}, el %{day}. Reserva pronto: será para quien confirme primero.",
    },
    team_booked: { title: "Nueva cita", body: "%{person}: %{service} con %{staff}, el %{when}." },
    team_requested: { title: "Cita por aprobar", body: "%{person} pide %{service} con %{staff}, el %{when}." },
    team_moved: { title: "Cita cambiada", body: "%{person}: %{service} pasa al %{when}, con %{staff}." },
    team_cancelled: { title: "Cita cancelada", body: "%{person}: %{service} con %{staff}, el %{when}." },
    team_client_deleted: {
      title: "Un cliente ha eliminado su cuenta",
      body: "%{person}: su cita del %{when} (%{service}) sigue en la agenda.",
    },
    team_member_deleted: {
      title: "Alguien del equipo ha eliminado su cuenta",
      body: "Hay que reasignar sus citas. La primera es el %{when}: %{service}.",
    },
    team_request_lapsed: { title: "Solicitud caducada", body: "Nadie respondió a %{person}: %{service}, el %{when}." },
    business_series_booked: {
      title: "%{business} te ha dado cita fija",
      body: "%{visitCount} citas de %{service} con %{staff}, a partir del %{when}.",
    },
    business_series_cancelled: {
      title: "Citas canceladas",
      body: "%{business} ha cancelado %{visitCount} citas de %{service}, a partir del %{when}.",
    },
    team_series_booked: {
      title: "Nueva cita fija",
      body: "%{person}: %{visitCount} citas de %{service} con %{staff}, a partir del %{when}.",
    },
    team_series_cancelled: {
      title: "Citas canceladas",
      body: "%{person}: %{visitCount} citas de %{service}, a partir del %{when}.",
    },
    new_post: { title: "Novedad de %{business}", body: "Echa un vistazo a su último trabajo." },
    follow_accepted: {
      title: "%{business} ha aceptado tu solicitud",
      body: "Ya puedes ver sus publicaciones e historias.",
    },
    follow_request: { title: "Solicitud de seguimiento", body: "%{person} quiere seguir a %{business}." },
  },
  fr: {
    ...moderationStrings.fr,
    when: "%{day} à %{time}",
    deletedUser: "Utilisateur supprimé",
    deletedBusiness: "Établissement supprimé",
    theBusiness: "L’établissement",
    walkIn: "Client de passage",
    business_booked: { title: "%{business} vous a fixé un rendez-vous", body: "%{service} avec %{staff}, le %{when}." },
    business_confirmed: { title: "Rendez-vous confirmé", body: "%{business} vous attend le %{when} : %{service}." },
    business_moved: {
      title: "%{business} a modifié votre rendez-vous",
      body: "%{service} : désormais le %{when}, avec %{staff}.",
    },
    business_cancelled: {
      title: "Rendez-vous annulé",
      body: "%{business} a annulé votre rendez-vous du %{when} : %{service}.",
    },
    business_closed: {
      title: "Rendez-vous annulé",
      body: "%{business} a quitté Citrine. Votre rendez-vous du %{when} (%{service}) est annulé.",
    },
    request_lapsed: {
      title: "Demande restée sans réponse",
      body: "%{business} n’a pas confirmé votre rendez-vous du %{when} (%{service}) : il est annulé.",
    },
    reminder_24h: { title: "Votre rendez-vous chez %{business}", body: "%{service} avec %{staff}, le %{when}." },
    reminder_2h: { title: "À tout à l’heure chez %{business}", body: "%{service} avec %{staff}, le %{when}." },
    reminder_local: {
      title: "Votre rendez-vous chez %{business}",
      body: "%{service}, le %{when}. Touchez pour vérifier votre rendez-vous.",
    },
    slot_freed: {
      title: "Un créneau s’est libéré chez %{business}",
      body: "%{service}, le %{day}. Réservez vite, il ira à la première personne qui confirme.",
    },
    team_booked: { title: "Nouveau rendez-vous", body: "%{person} : %{service} avec %{staff}, le %{when}." },
    team_requested: { title: "Rendez-vous à valider", body: "%{person} demande %{service} avec %{staff}, le %{when}." },
    team_moved: { title: "Rendez-vous déplacé", body: "%{person} : %{service}, désormais le %{when}, avec %{staff}." },
    team_cancelled: { title: "Rendez-vous annulé", body: "%{person} : %{service} avec %{staff}, le %{when}." },
    team_client_deleted: {
      title: "Un client a supprimé son compte",
      body: "%{person} : son rendez-vous du %{when} (%{service}) reste dans l’agenda.",
    },
    team_member_deleted: {
      title: "Un membre de l’équipe a supprimé son compte",
      body: "Ses rendez-vous sont à réattribuer, à commencer par celui du %{when} (%{service}).",
    },
    team_request_lapsed: {
      title: "Demande expirée",
      body: "Personne n’a répondu à %{person} : %{service}, le %{when}.",
    },
    business_series_booked: {
      title: "%{business} a fixé vos prochains rendez-vous",
      body: "%{service} avec %{staff} : %{visitCount} rendez-vous à partir du %{when}.",
    },
    business_series_cancelled: {
      title: "Rendez-vous annulés",
      body: "%{business} a annulé %{visitCount} rendez-vous (%{service}) à partir du %{when}.",
    },
    team_series_booked: {
      title: "Nouveau rendez-vous récurrent",
      body: "%{person} : %{visitCount} rendez-vous (%{service}) avec %{staff}, à partir du %{when}.",
    },
    team_series_cancelled: {
      title: "Rendez-vous annulés",
      body: "%{person} : %{visitCount} rendez-vous (%{service}) à partir du %{when}.",
    },
    new_post: { title: "Du nouveau chez %{business}", body: "Découvrez sa dernière réalisation." },
    follow_accepted: {
      title: "%{business} a accepté votre demande",
      body: "Vous pouvez désormais voir ses publications et ses stories.",
    },
    follow_request: { title: "Demande d’abonnement", body: "%{person} souhaite suivre %{business}." },
  },
};
