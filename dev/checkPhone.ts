/** Checks as much of the phone builds as can be checked without Xcode or the Android SDK. */
import {
  parse as parseXcodeProject,
  type PBXFileReference,
} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

const OUTPUT_DIRECTORY = 'build/phone';
const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE = /^(dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;
const DEV_STRINGS = [
  'maya@example.com',
  'handspan-dev',
  '/dev/accounts',
  '/dev/clock',
];
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const PARSE_XML_SCRIPT = `
import plistlib, sys, xml.dom.minidom
for filename in sys.argv[1:]:
    with open(filename, "rb") as file:
        is_plist = filename.endswith((".plist", ".entitlements", ".xcprivacy"))
        try:
            (plistlib.load if is_plist else xml.dom.minidom.parse)(file)
        except Exception as error:
            sys.exit(f"{filename}: {error}")
`;

const runCommand = promisify(execFile);
const readText = (filename: string) => fs.readFileSync(filename, 'utf8');

function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      fs
        .readdirSync(directory, {recursive: true, encoding: 'utf8'})
        .map(name => path.join(directory, name)),
    )
    .filter(
      filename =>
        pattern.test(filename) && !/^ios\/(Pods|build)\//.test(filename),
    );
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  await runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // The two platforms already build in parallel, and each extra worker must load Babel again.
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sources: string[] = JSON.parse(
    readText(`${bundlePath}.map`),
  ).sources.map((source: string) => path.relative('.', source));
  const bundle = readText(bundlePath);
  assert(
    sources.includes('index.js'),
    `${bundlePath}.map does not list index.js`,
  );
  assert.deepEqual(
    [
      ...sources.filter(source => DEV_SOURCE.test(source)),
      ...DEV_STRINGS.filter(text => bundle.includes(text)),
    ],
    [],
    `${bundlePath} contains development code or a test login`,
  );

  // -O0 finds the same unsupported syntax as a release's -O, in a fraction of the time.
  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    ['-emit-binary', '-O0', '-w', `-out=${bundlePath}.hbc`, bundlePath],
  );
}

/** Runs codegen, then checks that both platforms define each method of the spec. */
async function checkModuleSpec(): Promise<void> {
  const {codegenConfig} = JSON.parse(readText('package.json'));
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`;
  await runCommand('node', [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  for (const platform of PLATFORMS) {
    await runCommand('node', [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${OUTPUT_DIRECTORY}/codegen/${platform}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
  }

  const kotlin = readText(
    'android/app/src/main/java/uk/handspan/app/HandspanModule.kt',
  );
  const objectiveC = readText('ios/Handspan/HandspanModule.mm');
  for (const {name} of JSON.parse(readText(schemaPath)).modules.NativeHandspan
    .spec.methods) {
    assert(
      kotlin.includes(`override fun ${name}(`),
      `HandspanModule.kt lacks ${name}`,
    );
    assert(
      new RegExp(`^- \\(.+\\)${name}\\b`, 'm').test(objectiveC),
      `HandspanModule.mm lacks ${name}`,
    );
  }
}

function checkXcodeProject(): void {
  const {objects} = parseXcodeProject(
    readText('ios/Handspan.xcodeproj/project.pbxproj'),
  );
  const referencedFiles = Object.values(objects!)
    .filter(
      (object): object is PBXFileReference => object.isa === 'PBXFileReference',
    )
    .filter(reference => reference.sourceTree === '<group>')
    .map(reference => reference.path!)
    .filter(filename => !filename.startsWith('Target Support Files/'))
    .map(filename => path.join('ios', filename));
  for (const filename of referencedFiles) {
    assert(
      fs.existsSync(filename),
      `project.pbxproj refers to a missing file: ${filename}`,
    );
  }
  for (const filename of listFiles(['ios'], /\.(swift|mm)$/)) {
    assert(
      referencedFiles.includes(filename),
      `project.pbxproj omits ${filename}`,
    );
  }
}

async function checkResourceFiles(): Promise<void> {
  listFiles(['ios'], /\.xcassets\/.*\.json$/).forEach(filename =>
    JSON.parse(readText(filename)),
  );
  const xmlFiles = listFiles(
    ['android/app/src', 'ios'],
    /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/,
  );
  await runCommand('python3', ['-c', PARSE_XML_SCRIPT, ...xmlFiles]);
}

async function checkPhone(): Promise<void> {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  checkXcodeProject();
  await Promise.all([checkResourceFiles(), checkModuleSpec()]);
  console.log('The project files parse, and codegen accepts the module spec.');
  await Promise.all(PLATFORMS.map(checkBundle));
  console.log(
    'Both release bundles compile with hermesc and contain no development code.',
  );
}

checkPhone().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
