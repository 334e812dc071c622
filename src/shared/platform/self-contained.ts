/** For a row that is often moved. A phone moves a view without painting it again anyway. */
export const selfContained = {};
