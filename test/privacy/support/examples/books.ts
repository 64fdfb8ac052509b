export function createBooksExamples() {
  return {};
}
