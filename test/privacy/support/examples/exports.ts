export function createExportsExamples() {
  return {
    'exports.exportBooks': {},
    'exports.exportMemberData': {},
  };
}
