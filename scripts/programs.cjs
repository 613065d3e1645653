const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const CHROME_INSTALLS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The program's full path, or undefined when it is not on PATH. */
function findProgram(name) {
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return folders.map((folder) => path.join(folder, file)).find((found) => existsSync(found));
}

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(findProgram).find(Boolean) ??
    CHROME_INSTALLS.find((install) => existsSync(install))
  );
}

/** Playwright's launch options: the machine's own Chromium, with WebGL drawn in software. */
function chromiumOptions() {
  return {
    executablePath: findChromium(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  };
}

module.exports = { chromiumOptions, findChromium, findProgram };
