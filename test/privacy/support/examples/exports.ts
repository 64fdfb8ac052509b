export function createExportsExamples() {
  return {
    'exports.getExportPage': { cursor: null },
  };
}
