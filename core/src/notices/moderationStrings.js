export const moderationStrings = {
  en: {
    moderationReasons: {
      spam: "spam",
      offensive: "offensive content",
      fake: "fake or misleading content",
      other: "a breach of the terms of use",
    },
    post_hidden: { title: "A post was hidden", body: "A moderator hid a post by %{business} for %{reason}." },
    post_restored: { title: "Your post is back", body: "A moderator restored a post by %{business}." },
    story_hidden: { title: "A story was hidden", body: "A moderator hid a story by %{business} for %{reason}." },
    story_restored: { title: "Your story is back", body: "A moderator restored a story by %{business}." },
    business_hidden: {
      title: "Your business is suspended",
      body: "A moderator suspended %{business} for %{reason}. Existing bookings stand.",
    },
    business_restored: { title: "Suspension lifted", body: "Clients can find and book %{business} again." },
    report_actioned: {
      title: "We acted on your report",
      body: "What you reported from %{business} is now hidden. Thank you.",
    },
    report_reviewed: {
      title: "We reviewed your report",
      body: "We are taking no action on what you reported from %{business}. It stays hidden for you.",
    },
  },
  es: {
    moderationReasons: {
      spam: "spam",
      offensive: "contenido ofensivo",
      fake: "contenido falso o engañoso",
      other: "incumplir las condiciones de uso",
    },
    post_hidden: { title: "Publicación oculta", body: "Hemos ocultado una publicación de %{business} por %{reason}." },
    post_restored: { title: "Publicación restaurada", body: "La publicación de %{business} vuelve a estar visible." },
    story_hidden: { title: "Historia oculta", body: "Hemos ocultado una historia de %{business} por %{reason}." },
    story_restored: { title: "Historia restaurada", body: "La historia de %{business} vuelve a estar visible." },
    business_hidden: {
      title: "Tu negocio está suspendido",
      body: "Hemos suspendido %{business} por %{reason}. Las citas ya reservadas se mantienen.",
    },
    business_restored: {
      title: "Suspensión levantada",
      body: "Tus clientes ya pueden encontrar %{business} y pedir cita.",
    },
    report_actioned: {
      title: "Hemos tomado medidas",
      body: "Ya hemos ocultado lo que denunciaste de %{business}. Gracias.",
    },
    report_reviewed: {
      title: "Hemos revisado tu denuncia",
      body: "No tomaremos medidas sobre lo que denunciaste de %{business}. Seguirá oculto para ti.",
    },
  },
  fr: {
    moderationReasons: {
      spam: "spam",
      offensive: "contenu choquant",
      fake: "contenu faux ou trompeur",
      other: "non-respect des conditions d’utilisation",
    },
    post_hidden: {
      title: "Publication masquée",
      body: "Nous avons masqué une publication de %{business} pour %{reason}.",
    },
    post_restored: { title: "Publication rétablie", body: "La publication de %{business} est de nouveau visible." },
    story_hidden: { title: "Story masquée", body: "Nous avons masqué une story de %{business} pour %{reason}." },
    story_restored: { title: "Story rétablie", body: "La story de %{business} est de nouveau visible." },
    business_hidden: {
      title: "Votre établissement est suspendu",
      body: "Nous avons suspendu %{business} pour %{reason}. Les rendez-vous déjà pris sont maintenus.",
    },
    business_restored: {
      title: "Suspension levée",
      body: "Vos clients peuvent de nouveau trouver %{business} et y prendre rendez-vous.",
    },
    report_actioned: {
      title: "Votre signalement a abouti",
      body: "Ce que vous avez signalé chez %{business} est désormais masqué. Merci.",
    },
    report_reviewed: {
      title: "Signalement examiné",
      body: "Votre signalement concernant %{business} est classé sans suite. Le contenu reste masqué pour vous.",
    },
  },
};
