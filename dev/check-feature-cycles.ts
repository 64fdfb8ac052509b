// ESLint's no-cycle rule compares files. This compares feature directories.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import ts from 'typescript';

const FEATURE_ROOTS = ['app/src/features', 'server/src/features'];
const SOURCE_FILE = /(?<!\.test)\.tsx?$/;

type ImportGraph = Map<string, Set<string>>;

/** A domain's subdirectory, such as `wheel/five`, or a domain's own files. */
function getFeatureName(relativePath: string): string {
  return dirname(relativePath).split(sep).slice(0, 2).join('/');
}

function readImportGraph(rootDirectory: string): ImportGraph {
  const graph: ImportGraph = new Map();
  const paths = readdirSync(rootDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const path of paths.filter((path) => SOURCE_FILE.test(path))) {
    const feature = getFeatureName(path);
    const source = readFileSync(join(rootDirectory, path), 'utf8');
    const importedFeatures = ts
      .preProcessFile(source)
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .map(({ fileName }) => getFeatureName(join(dirname(path), fileName)))
      .filter((name) => name !== feature);
    graph.set(
      feature,
      new Set([...(graph.get(feature) ?? []), ...importedFeatures]),
    );
  }
  return graph;
}

function findCycle(graph: ImportGraph): string[] | undefined {
  const visitedFeatures = new Set<string>();

  function visitFeature(
    feature: string,
    ancestors: string[],
  ): string[] | undefined {
    if (ancestors.includes(feature)) {
      return [...ancestors.slice(ancestors.indexOf(feature)), feature];
    }
    if (visitedFeatures.has(feature)) {
      return undefined;
    }
    visitedFeatures.add(feature);
    return [...(graph.get(feature) ?? [])]
      .map((dependency) => visitFeature(dependency, [...ancestors, feature]))
      .find(Boolean);
  }

  return [...graph.keys()]
    .map((feature) => visitFeature(feature, []))
    .find(Boolean);
}

for (const rootDirectory of FEATURE_ROOTS) {
  const cycle = findCycle(readImportGraph(rootDirectory));
  if (cycle) {
    console.error(`Import cycle in ${rootDirectory}: ${cycle.join(' -> ')}`);
    process.exitCode = 1;
  }
}
