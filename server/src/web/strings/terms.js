export default {
  en: {
    title: "Terms of use",
    sections: {
      service: {
        heading: "What Citrine is",
        body: "Citrine lets you find, follow and book salons, barbers and artists, and lets them run their day. It is provided by %{operator}. By creating an account you accept these terms.",
      },
      account: {
        heading: "Your account",
        body: "You must be 16 or older. You sign in with a code sent to your e-mail address or phone: never share it. You can delete your account at any time in the app.",
      },
      bookings: {
        heading: "Bookings",
        body: "A booking is an agreement between you and the business, which sets its prices and answers for its work. Citrine takes no payments. You can move or cancel a booking in the app until 2 hours before it starts.",
      },
      businesses: {
        heading: "If you run a business",
        body: "Keep your details and prices accurate. You are responsible for the client records that you enter or import. Cash is a cash book: it issues no receipts or invoices and is not a certified till.",
      },
      content: {
        heading: "What you post",
        body: "Your photos and words remain yours, and you allow us to store and show them in Citrine. Post only work that you have the right to show, with the consent of the people in it. Spam, offensive or illegal content, and fake profiles are not allowed.",
      },
      moderation: {
        heading: "Reports and moderation",
        body: "Any user can report a post, story or business. A person reviews each report, and may hide the content or suspend the business. We tell the author why. To contest a decision, write to %{email}.",
      },
      liability: {
        heading: "Availability and your rights",
        body: "We work to keep Citrine running, but can’t promise that it will never be interrupted. Nothing here limits the rights that consumer law gives you.",
      },
    },
  },
  es: {
    title: "Condiciones de uso",
    sections: {
      service: {
        heading: "Qué es Citrine",
        body: "Con Citrine puedes descubrir salones, barberías y artistas, seguirlos y pedir cita, y ellos pueden organizar su día. El servicio lo presta %{operator}. Al crear una cuenta aceptas estas condiciones.",
      },
      account: {
        heading: "Tu cuenta",
        body: "Debes tener 16 años o más. Entras con un código que enviamos a tu correo o a tu teléfono: no lo compartas. Puedes eliminar tu cuenta desde la app cuando quieras.",
      },
      bookings: {
        heading: "Citas",
        body: "Una cita es un acuerdo entre tú y el negocio, que fija sus precios y responde de su trabajo. Citrine no gestiona pagos. Puedes cambiar o cancelar una cita en la app hasta 2 horas antes.",
      },
      businesses: {
        heading: "Si tienes un negocio",
        body: "Mantén al día tus datos y tus precios. Eres responsable de las fichas de clientes que crees o importes. La caja es un libro de caja: no emite tiques ni facturas y no es un sistema de facturación certificado.",
      },
      content: {
        heading: "Lo que publicas",
        body: "Tus fotos y tus textos siguen siendo tuyos, y nos permites guardarlos y mostrarlos en Citrine. Publica solo trabajos que tengas derecho a mostrar, con el permiso de quienes aparecen. No se permiten el spam, el contenido ofensivo o ilegal ni los perfiles falsos.",
      },
      moderation: {
        heading: "Denuncias y moderación",
        body: "Cualquier usuario puede denunciar una publicación, una historia o un negocio. Una persona revisa cada denuncia y puede ocultar el contenido o suspender el negocio. Al autor le explicamos el motivo. Para recurrir una decisión, escribe a %{email}.",
      },
      liability: {
        heading: "Disponibilidad y tus derechos",
        body: "Trabajamos para que Citrine funcione siempre, pero no podemos garantizar que no haya interrupciones. Nada de lo anterior limita tus derechos como consumidor.",
      },
    },
  },
  fr: {
    title: "Conditions d’utilisation",
    sections: {
      service: {
        heading: "Ce qu’est Citrine",
        body: "Citrine vous permet de trouver des salons, barbiers et artistes, de les suivre et de prendre rendez-vous, et leur permet d’organiser leur journée. Le service est fourni par %{operator}. En créant un compte, vous acceptez ces conditions.",
      },
      account: {
        heading: "Votre compte",
        body: "Vous devez avoir au moins 16 ans. Vous vous connectez avec un code reçu par e-mail ou par SMS, à ne jamais communiquer. Vous pouvez supprimer votre compte à tout moment dans l’application.",
      },
      bookings: {
        heading: "Rendez-vous",
        body: "Un rendez-vous est un accord entre vous et l’établissement, qui fixe ses prix et répond de son travail. Citrine n’encaisse aucun paiement. Vous pouvez déplacer ou annuler un rendez-vous dans l’application jusqu’à 2 heures avant.",
      },
      businesses: {
        heading: "Si vous gérez un établissement",
        body: "Tenez vos informations et vos prix à jour. Vous êtes responsable des fiches clients que vous créez ou importez. La caisse est un livre de caisse. Elle n’émet ni tickets ni factures et n’est pas un logiciel de caisse certifié.",
      },
      content: {
        heading: "Ce que vous publiez",
        body: "Vos photos et vos textes restent les vôtres, et vous nous autorisez à les conserver et à les afficher dans Citrine. Ne publiez que ce que vous avez le droit de montrer, avec l’accord des personnes visibles. Le spam, les contenus choquants ou illicites et les faux profils sont interdits.",
      },
      moderation: {
        heading: "Signalements et modération",
        body: "Tout utilisateur peut signaler une publication, une story ou un établissement. Une personne examine chaque signalement et peut masquer le contenu ou suspendre l’établissement. L’auteur en connaît le motif. Pour contester une décision, écrivez à %{email}.",
      },
      liability: {
        heading: "Disponibilité et vos droits",
        body: "Nous veillons au bon fonctionnement de Citrine, sans pouvoir garantir l’absence d’interruption. Rien ici ne limite vos droits de consommateur.",
      },
    },
  },
};
