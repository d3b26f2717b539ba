/** Fails if the source maps in the given export directory list a file from dev/ or test/. */
import { globSync, readFileSync } from 'node:fs';

const TOOLING_PATH_PATTERN = /\/(dev|test|e2e)\/|\.test\.tsx?$/;

/** A DOM component's bundle has an index map, with one section per module. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(map: SourceMap): string[] {
  return 'sources' in map
    ? map.sources
    : map.sections.flatMap((section) => listSources(section.map));
}

const [exportDirectory] = process.argv.slice(2);
const projectSources = globSync(`${exportDirectory}/**/*.map`)
  .flatMap((mapPath) => listSources(JSON.parse(readFileSync(mapPath, 'utf8'))))
  .filter((source) => !source.includes('node_modules/'));
const toolingSources = projectSources.filter((source) => TOOLING_PATH_PATTERN.test(source));

if (projectSources.length === 0) {
  throw new Error(`${exportDirectory} has no source map that lists a project file.`);
}
if (toolingSources.length > 0) {
  throw new Error(`The production bundles contain:\n${toolingSources.join('\n')}`);
}
console.log(
  `None of the ${new Set(projectSources).size} bundled project files is from dev/ or test/.`,
);
