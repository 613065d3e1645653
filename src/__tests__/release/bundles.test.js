const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT = '.cache/phone-bundles';
const TEN_MINUTES = 600_000;

const bundleFile = (platform, suffix) => {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT, 'metadata.json'), 'utf8'));
  return fs.readFileSync(
    path.join(OUTPUT, metadata.fileMetadata[platform].bundle + suffix),
    'utf8',
  );
};

beforeAll(() => {
  const options = `--no-bytecode --no-minify --source-maps --output-dir ${OUTPUT}`;
  execFileSync(
    process.execPath,
    `scripts/expo.mjs export --platform ios --platform android ${options}`.split(' '),
    // The flag is on, to show that not even it can put the test store on a phone.
    { stdio: 'pipe', env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_TEST_STORE: '1' } },
  );
}, TEN_MINUTES);

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  test('has the real store and not the test store', () => {
    const code = bundleFile(platform, '');
    expect(code.includes('StoreBilling')).toBe(true);
    expect(code.includes('nothing is charged')).toBe(false);
  });

  test('has no stand-in, test file or web twin', () => {
    const { sources } = JSON.parse(bundleFile(platform, '.map'));
    const ours = sources.filter((file) => !file.includes('node_modules'));
    expect(ours).toContainEqual(expect.stringContaining('billing/storeBilling.ts'));
    expect(ours.filter((file) => /testStore\.|stub|__tests__|\.web\./i.test(file))).toEqual([]);
  });
});
