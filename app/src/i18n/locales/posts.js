export default {
  en: { open: "Open post", openCaptioned: "Open post: %{caption}", hidden: "Hidden" },
  es: { open: "Abrir publicación", openCaptioned: "Abrir publicación: %{caption}", hidden: "Oculta" },
  fr: { open: "Ouvrir la publication", openCaptioned: "Ouvrir la publication : %{caption}", hidden: "Masquée" },
};
