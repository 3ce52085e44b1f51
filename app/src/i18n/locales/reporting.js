export default {
  en: {
    titles: { post: "Report this post", story: "Report this story", business: "Report this business" },
    reason: "What’s wrong?",
    reasons: { spam: "Spam", offensive: "Offensive", fake: "Fake or misleading", other: "Something else" },
    text: "Tell us more (optional)",
    effect: "You won’t see it again. The business isn’t told who reported it.",
    send: "Send report",
    sent: "Thanks. A moderator will review your report.",
  },
  es: {
    titles: {
      post: "Denunciar esta publicación",
      story: "Denunciar esta historia",
      business: "Denunciar este negocio",
    },
    reason: "¿Qué ocurre?",
    reasons: { spam: "Es spam", offensive: "Es ofensivo", fake: "Es falso o engañoso", other: "Otro motivo" },
    text: "Cuéntanos más (opcional)",
    effect: "Dejarás de verlo. El negocio no sabrá quién lo ha denunciado.",
    send: "Enviar denuncia",
    sent: "Gracias. El equipo de moderación revisará tu denuncia.",
  },
  fr: {
    titles: {
      post: "Signaler cette publication",
      story: "Signaler cette story",
      business: "Signaler cet établissement",
    },
    reason: "Quel est le problème ?",
    reasons: { spam: "Spam", offensive: "Contenu choquant", fake: "Faux ou trompeur", other: "Autre motif" },
    text: "Précisions (facultatif)",
    effect: "Vous ne verrez plus ce contenu. L’établissement ne saura pas qui l’a signalé.",
    send: "Envoyer le signalement",
    sent: "Merci. La modération va examiner votre signalement.",
  },
};
