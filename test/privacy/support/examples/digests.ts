export function createDigestsExamples() {
  return {
    'digests.updatePreferences': { isEnabled: true, frequency: 'daily' },
  };
}
