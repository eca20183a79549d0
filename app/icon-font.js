// The whole Ionicons font is more than a first visit may spend on all fonts together. This cuts it down, for
// the web, to the icons whose names the source quotes. Metro runs it as it starts.
const { mkdir, readdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = join(__dirname, 'src');
const OUTPUT = join(__dirname, 'generated');

async function quotedWords() {
  const files = (await readdir(SOURCE, { recursive: true })).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readFile(join(SOURCE, file), 'utf8')));
  return new Set(sources.join('\n').match(/(?<=['"])[a-z][a-z0-9-]*(?=['"])/g));
}

async function writeIconFont() {
  const words = await quotedWords();
  const used = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)).filter(([name]) =>
    words.has(name),
  );
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const whole = await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));

  await mkdir(OUTPUT, { recursive: true });
  await writeFile(
    join(OUTPUT, 'ionicons.woff2'),
    await subsetFont(whole, characters, { targetFormat: 'woff2' }),
  );
  await writeFile(join(OUTPUT, 'ionicons.codepoints.json'), JSON.stringify(Object.fromEntries(used)));
}

module.exports = { writeIconFont };
