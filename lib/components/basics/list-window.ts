/**
 * For every FlatList. Near an end of its rows a list adds more at once, and otherwise when the browser is
 * idle. If such an urgent pass finds none to add, the list makes no other, so "near" lies well inside the window.
 */
export const LIST_WINDOW = {
  windowSize: 3,
  // A tap waits for the batch that is being drawn.
  maxToRenderPerBatch: 3,
  onStartReachedThreshold: 0.5,
  onEndReachedThreshold: 0.5,
};
