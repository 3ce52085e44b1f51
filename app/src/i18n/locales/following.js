export default {
  en: {
    title: "Accounts you follow",
    empty: "You don’t follow anyone yet",
    status: { none: "Follow", pending: "Requested", active: "Following" },
    unfollow: {
      active: { title: "Unfollow %{name}?", yes: "Unfollow", no: "Keep following" },
      pending: { title: "Withdraw your request to %{name}?", yes: "Withdraw", no: "Keep waiting" },
      publicHint: "Their posts and stories will no longer appear in your feed.",
      privateHint: "This profile is private, so you would have to ask again to see their work.",
    },
    mutedTitle: "Muted accounts",
    mutedEmpty: "You haven’t muted anyone",
    mutedHint: "Mute an account from its “…” menu to take it out of your feed. You’ll still hear about your bookings.",
    mutedToast: "You muted %{name}",
    unmutedToast: "You unmuted %{name}",
  },
  es: {
    title: "Cuentas que sigues",
    empty: "Aún no sigues a nadie",
    status: { none: "Seguir", pending: "Solicitado", active: "Siguiendo" },
    unfollow: {
      active: { title: "¿Dejar de seguir a %{name}?", yes: "Dejar de seguir", no: "Ahora no" },
      pending: { title: "¿Retirar tu solicitud a %{name}?", yes: "Retirar", no: "Mantenerla" },
      publicHint: "Sus publicaciones e historias dejarán de salir en Novedades.",
      privateHint: "Este perfil es privado: tendrías que volver a solicitarlo para ver sus trabajos.",
    },
    mutedTitle: "Cuentas silenciadas",
    mutedEmpty: "No has silenciado a nadie",
    mutedHint:
      "Silencia una cuenta desde su menú «…» para quitarla de Novedades. Seguirás recibiendo los avisos de tus citas.",
    mutedToast: "Has silenciado a %{name}",
    unmutedToast: "Has dejado de silenciar a %{name}",
  },
  fr: {
    title: "Abonnements",
    empty: "Vous ne suivez encore personne",
    status: { none: "Suivre", pending: "En attente", active: "Suivi" },
    unfollow: {
      active: { title: "Ne plus suivre %{name} ?", yes: "Ne plus suivre", no: "Continuer à suivre" },
      pending: { title: "Retirer votre demande à %{name} ?", yes: "Retirer", no: "La garder" },
      publicHint: "Ses publications et ses stories n’apparaîtront plus dans votre fil.",
      privateHint: "Ce profil est privé : il faudra refaire une demande pour voir ses réalisations.",
    },
    mutedTitle: "Comptes en sourdine",
    mutedEmpty: "Aucun compte en sourdine",
    mutedHint:
      "Mettez un compte en sourdine depuis son menu « … » pour le retirer de votre fil. Les alertes de vos rendez-vous continuent.",
    mutedToast: "%{name} est en sourdine",
    unmutedToast: "%{name} n’est plus en sourdine",
  },
};
