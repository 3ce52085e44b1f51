export const codeStrings = {
  en: {
    subject: "Your Citrine code",
    text: "Your Citrine code is %{code}. It works once and lasts %{minutes} minutes.",
    footer: "If you didn’t ask for it, you can ignore this message. Never share the code with anyone.",
  },
  es: {
    subject: "Tu código de Citrine",
    text: "Tu código de Citrine es %{code}. Sirve una sola vez y caduca en %{minutes} minutos.",
    footer: "Si no lo has pedido tú, ignora este mensaje. No compartas el código con nadie.",
  },
  fr: {
    subject: "Votre code Citrine",
    text: "Votre code Citrine est %{code}. À usage unique, il expire dans %{minutes} minutes.",
    footer: "Si vous n’êtes pas à l’origine de cette demande, ignorez ce message. Ne communiquez ce code à personne.",
  },
};
