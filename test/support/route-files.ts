import { readdirSync } from 'node:fs';

/** Paths relative to app/, as `require.context` names them. */
const SCREEN_FILES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `./${file}`);

function toRoute(file: string) {
  return file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/';
}

/** Lists the routes, such as `/site/[id]`, of a group directory of app/. */
export function listRoutes(group: string) {
  return SCREEN_FILES.filter((file) => file.includes(group))
    .map(toRoute)
    .sort();
}

export function findScreenFile(route: string) {
  return SCREEN_FILES.find((file) => toRoute(file) === route);
}
