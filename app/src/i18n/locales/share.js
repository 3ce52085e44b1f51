export default {
  en: {
    title: "Link and QR code",
    hint: "For your door and your bio",
    link: "Share the link",
    message: "See %{name} on Citrine and book a visit",
    qrCode: "QR code that opens %{name}",
    publicNote:
      "The link opens your profile in the app. People without the app see a page with your services and posts.",
    privateNote:
      "The link opens your profile in the app. People without the app see your services. Your posts stay private.",
    poster: "Print a poster",
    posterHint: "Your name and code, for the door or counter",
    image: "Save the code as an image",
    imageHint: "Print quality, for cards and flyers",
  },
  es: {
    title: "Enlace y código QR",
    hint: "Para tu puerta y tus redes",
    link: "Compartir el enlace",
    message: "Descubre %{name} en Citrine y pide cita",
    qrCode: "Código QR que abre %{name}",
    publicNote:
      "El enlace abre tu perfil en la app. Quien no la tenga verá una página con tus servicios y publicaciones.",
    privateNote:
      "El enlace abre tu perfil en la app. Quien no la tenga verá tus servicios. Tus publicaciones siguen siendo privadas.",
    poster: "Imprimir un cartel",
    posterHint: "Con tu nombre y tu código, para la puerta o el mostrador",
    image: "Guardar el código como imagen",
    imageHint: "En alta calidad, para tarjetas y folletos",
  },
  fr: {
    title: "Lien et code QR",
    hint: "Pour votre porte et vos réseaux",
    link: "Partager le lien",
    message: "Découvrez %{name} sur Citrine et prenez rendez-vous",
    qrCode: "Code QR qui ouvre %{name}",
    publicNote:
      "Le lien ouvre votre profil dans l’application ou, à défaut, une page avec vos prestations et vos publications.",
    privateNote:
      "Le lien ouvre votre profil dans l’application ou, à défaut, une page avec vos prestations. Vos publications restent privées.",
    poster: "Imprimer une affiche",
    posterHint: "Votre nom et votre code, pour la porte ou le comptoir",
    image: "Enregistrer le code en image",
    imageHint: "En haute qualité, pour vos cartes et flyers",
  },
};
