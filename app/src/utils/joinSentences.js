/** Joins the truthy `sentences` into one paragraph. */
export const joinSentences = (...sentences) => sentences.filter(Boolean).join(" ");
