export default {
  en: {
    empty: "Follow businesses to see their work",
    discover: "Discover businesses",
    unseenStories: "New stories from %{name}",
    seenStories: "Stories from %{name}",
    storyPosition: "Story %{position} of %{total}",
    previousStory: "Previous story",
    nextStory: "Next story",
  },
  es: {
    empty: "Sigue a negocios para ver sus trabajos",
    discover: "Descubrir negocios",
    unseenStories: "Historias nuevas de %{name}",
    seenStories: "Historias de %{name}",
    storyPosition: "Historia %{position} de %{total}",
    previousStory: "Historia anterior",
    nextStory: "Historia siguiente",
  },
  fr: {
    empty: "Suivez des établissements pour voir leurs réalisations",
    discover: "Découvrir des établissements",
    unseenStories: "Nouvelles stories : %{name}",
    seenStories: "Stories : %{name}",
    storyPosition: "Story %{position} sur %{total}",
    previousStory: "Story précédente",
    nextStory: "Story suivante",
  },
};
