// All that can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import console from 'node:console';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const OUT = 'out/native';
const PLATFORMS = ['android', 'ios'];
const NEVER_SHIPPED = ['dev', 'test', 'bench', 'server', 'node_modules/react-native-web'];
const HERMESC_BUILDS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const run = (command, args) => execFileSync(command, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
const reactNative = (...args) => run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
const hermesc = (...args) =>
  run(`node_modules/hermes-compiler/hermesc/${HERMESC_BUILDS[process.platform]}/hermesc`, args);

function nativePackages() {
  return Object.keys(readJson('package.json').dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) => readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')))
    .map((name) => readJson(`node_modules/${name}/package.json`));
}

function checkAutolinking(platform, packages) {
  const { dependencies, project } = JSON.parse(reactNative('config', '--platform', platform));
  const unlinked = packages.map(({ name }) => name).filter((name) => !dependencies[name]?.platforms[platform]);

  assert.ok(project[platform], `No ${platform} project was found.`);
  assert.equal(unlinked.length, 0, `Not autolinked on ${platform}: ${unlinked.join(', ')}`);
  console.log(`${platform}: ${packages.length} native packages are autolinked`);
}

function checkCodegen(platform, packages) {
  const folder = `${OUT}/${platform}/codegen`;

  reactNative('codegen', '--platform', platform, '--outputPath', folder);

  const written = readdirSync(folder, { recursive: true }).map((file) => path.basename(file));
  const specs = packages
    .map(({ codegenConfig }) => codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map(({ name }) => name);

  const missing = specs.filter((spec) => !written.some((file) => file.startsWith(spec)));

  assert.equal(missing.length, 0, `Codegen wrote nothing on ${platform} for: ${missing.join(', ')}`);
  console.log(`${platform}: codegen wrote ${specs.length} specs`);
}

function checkBundle(platform) {
  const folder = `${OUT}/${platform}`;
  const bundle = `${folder}/index.bundle`;

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As Gradle and Xcode do, since Hermes compiles the bundle anyway.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}/assets`,
  );

  const sources = readJson(`${bundle}.map`).sources.map((source) => path.resolve(source));
  const from = (origin) => sources.filter((source) => source.startsWith(path.resolve(origin) + path.sep));
  const strays = NEVER_SHIPPED.flatMap(from);

  assert.ok(from('src/device').length > 0, `The ${platform} source map names no device adapter.`);
  assert.equal(strays.length, 0, `The ${platform} release bundle holds: ${strays.join(', ')}`);
  hermesc('-O', '-w', '-emit-binary', '-out', `${folder}/index.hbc`, bundle);
  console.log(
    `${platform}: ${sources.length} modules compile to Hermes bytecode, none from ${NEVER_SHIPPED.join(', ')}`,
  );
}

process.chdir(path.join(import.meta.dirname, '..'));
rmSync(OUT, { force: true, recursive: true });

const packages = nativePackages();

for (const platform of PLATFORMS) {
  mkdirSync(`${OUT}/${platform}`, { recursive: true });
  checkAutolinking(platform, packages);
  checkCodegen(platform, packages);
  checkBundle(platform);
}
