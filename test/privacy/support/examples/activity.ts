export function createActivityExamples() {
  return {};
}
