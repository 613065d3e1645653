// Fails when a Markdown page links to a file or heading that is not there, or names a missing path.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LINK = /\]\((?!\w+:)([^)#\s]*)(?:#([^)\s]+))?\)|<img[^>]* src="(?!\w+:)([^"]+)"/g;
const PROJECT_PATH = /`((?:src|docs|e2e|bench|scripts|modules|plugins)\/[\w./-]*)`/g;

const read = (page) => readFileSync(page, 'utf8').replace(/^```[^]*?^```/gm, '');
const anchorsIn = (page) =>
  [...read(page).matchAll(/^#+ (.+)$/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function* brokenIn(page) {
  for (const [link, file, anchor, image] of read(page).matchAll(LINK)) {
    const target = file === '' ? page : path.join(path.dirname(page), file ?? image);
    if (!existsSync(target) || (anchor && !anchorsIn(target).includes(anchor))) yield link;
  }
  for (const [named, file] of read(page).matchAll(PROJECT_PATH)) {
    if (!existsSync(file)) yield named;
  }
}

const pages = ['.', 'docs']
  .filter((folder) => existsSync(folder))
  .flatMap((folder) => readdirSync(folder).map((name) => path.join(folder, name)))
  .filter((file) => file.endsWith('.md'));
const problems = pages.flatMap((page) => [...brokenIn(page)].map((link) => `${page}: ${link}`));

console.log([...problems, `${pages.length} pages, ${problems.length} broken links`].join('\n'));
process.exit(problems.length > 0 ? 1 : 0);
