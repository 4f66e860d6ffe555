/** Up to five questions for a paired test's config. */
export const addedQuestions = (count) =>
  ["甘味", "塩味", "香り", "後味", "こく"]
    .slice(0, count)
    .map((attribute, index) => ({ id: `q${index + 1}`, task: "stronger", attribute }));
