export default {
  en: {
    title: "Privacy policy",
    sections: {
      controller: {
        heading: "Who is responsible",
        body: "%{operator} is responsible for your account’s data. Each business is responsible for its own client records, which we store on its behalf.",
      },
      data: {
        heading: "What we keep, and why",
        body: "To provide the service we keep your e-mail address or phone number, name, picture, language and chosen area, and your bookings, ratings, follows, posts and reports. Your phone’s position is used only when you allow it. Location data is removed from the photos that you upload.",
      },
      audience: {
        heading: "Who sees it",
        body: "A business sees your name and contact details when you book with it, and your name and picture when you follow it. It is never told who reported it. A business’s profile and services are public, and so is its showcase unless it is private. We show no advertising and sell no data.",
      },
      processors: {
        heading: "Who helps us",
        body: "Our hosting, e-mail and text message providers handle data on our behalf. Maps come from Apple or Google. Technical crash reports go to Firebase Crashlytics (Google), without your name or contact details.",
      },
      retention: {
        heading: "For how long",
        body: "We keep your data until you delete your account. Stories are removed after 24 hours. A copy of reported content is kept until the report is settled. A device is signed out after 90 days without use.",
      },
      cookies: {
        heading: "Cookies",
        body: "These pages use a cookie only to remember your language and to sign moderators in.",
      },
      rights: {
        heading: "Your rights",
        body: "You can correct, download and delete your data in the app. To object to its use, restrict it or ask anything else, write to %{email}. You can also complain to your data protection authority.",
      },
    },
  },
  es: {
    title: "Política de privacidad",
    sections: {
      controller: {
        heading: "Quién es el responsable",
        body: "%{operator} es responsable de los datos de tu cuenta. Cada negocio es responsable de sus fichas de clientes, que guardamos por encargo suyo.",
      },
      data: {
        heading: "Qué guardamos y para qué",
        body: "Para prestar el servicio guardamos tu correo o tu teléfono, tu nombre, tu foto, tu idioma y la zona que elijas, además de tus citas, valoraciones, cuentas seguidas, publicaciones y denuncias. La ubicación del móvil solo se usa si lo permites. Borramos los datos de ubicación de las fotos que subes.",
      },
      audience: {
        heading: "Quién los ve",
        body: "Un negocio ve tu nombre y tus datos de contacto cuando le pides cita, y tu nombre y tu foto cuando lo sigues. Nunca le decimos quién lo ha denunciado. El perfil y los servicios de un negocio son públicos, y también su escaparate, salvo que sea privado. No mostramos publicidad ni vendemos datos.",
      },
      processors: {
        heading: "Quién nos ayuda",
        body: "Nuestros proveedores de alojamiento, correo y SMS tratan datos por encargo nuestro. Los mapas son de Apple o de Google. Los informes técnicos de fallos se envían a Firebase Crashlytics (Google), sin tu nombre ni tus datos de contacto.",
      },
      retention: {
        heading: "Durante cuánto tiempo",
        body: "Guardamos tus datos hasta que eliminas tu cuenta. Las historias se borran a las 24 horas. Del contenido denunciado guardamos una copia hasta resolver la denuncia. La sesión de un dispositivo se cierra tras 90 días sin uso.",
      },
      cookies: {
        heading: "Cookies",
        body: "Estas páginas solo usan cookies para recordar tu idioma y para el acceso de moderación.",
      },
      rights: {
        heading: "Tus derechos",
        body: "Puedes corregir, descargar y eliminar tus datos desde la app. Para oponerte a su uso, limitarlo o hacer cualquier otra consulta, escribe a %{email}. También puedes reclamar ante tu autoridad de protección de datos (en España, la AEPD).",
      },
    },
  },
  fr: {
    title: "Politique de confidentialité",
    sections: {
      controller: {
        heading: "Qui est responsable",
        body: "%{operator} est responsable des données de votre compte. Chaque établissement est responsable de ses fiches clients, que nous conservons pour son compte.",
      },
      data: {
        heading: "Ce que nous conservons, et pourquoi",
        body: "Pour fournir le service, nous conservons votre e-mail ou votre numéro, votre nom, votre photo, votre langue et la zone choisie, ainsi que vos rendez-vous, notes, abonnements, publications et signalements. La position du téléphone n’est utilisée qu’avec votre accord. Les données de localisation sont retirées de vos photos.",
      },
      audience: {
        heading: "Qui les voit",
        body: "Un établissement voit votre nom et vos coordonnées quand vous y prenez rendez-vous, et votre nom et votre photo quand vous le suivez. Nous ne lui disons jamais qui l’a signalé. Son profil et ses prestations sont publics, comme sa vitrine si elle n’est pas privée. Nous n’affichons aucune publicité et ne vendons aucune donnée.",
      },
      processors: {
        heading: "Nos prestataires",
        body: "Nos prestataires d’hébergement, d’e-mail et de SMS traitent des données pour notre compte. Les cartes viennent d’Apple ou de Google. Les rapports de plantage sont envoyés à Firebase Crashlytics (Google), sans votre nom ni vos coordonnées.",
      },
      retention: {
        heading: "Pendant combien de temps",
        body: "Nous conservons vos données jusqu’à la suppression de votre compte. Les stories sont effacées après 24 heures. Une copie du contenu signalé est gardée jusqu’à la décision. Un appareil est déconnecté après 90 jours sans utilisation.",
      },
      cookies: {
        heading: "Cookies",
        body: "Ces pages n’utilisent de cookies que pour retenir votre langue et connecter les modérateurs.",
      },
      rights: {
        heading: "Vos droits",
        body: "Vous pouvez corriger, télécharger et supprimer vos données dans l’application. Pour vous opposer à leur traitement, le limiter ou poser une question, écrivez à %{email}. Vous pouvez aussi saisir votre autorité de protection des données (en France, la CNIL).",
      },
    },
  },
};
