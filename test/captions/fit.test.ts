import { layOutBubble } from '@/pipeline/bubble/layout';
import { hasEveryGlyph } from '@/pipeline/bubble/lettering';
import { dropName, fillName } from '@/pipeline/captions/name';
import { LOCALES } from '@/pipeline/types';
import { loadSkia } from '@test/support/skia';
import { readTemplates } from '@tools/captions/read-templates';

const LONG_NAMES = ['Sir Reginald Fluffington III 🐕', 'W'.repeat(30), 'ポチ'.repeat(15)];
const loading = loadSkia();

describe.each(LOCALES)('every %s line', (locale) => {
  const templates = readTemplates([locale]);

  test('has all its glyphs in the bubble’s own font', async () => {
    const [bubbleFont] = (await loading).typefaces;
    const characters = new Set(`${templates.map(({ text }) => text).join('')}한`);
    expect([...characters].filter((character) => !hasEveryGlyph([bubbleFont], character))).toEqual([
      '한',
    ]);
  });

  test('fits a 320-point screen with a 30-character name, and strands no punctuation', async () => {
    const { emsOf } = (await loading).lettering;
    const layouts = templates.flatMap(({ text, personality }) =>
      [...new Set([dropName(text), ...LONG_NAMES.map((name) => fillName(text, name))])].map(
        (said) => layOutBubble(said, personality, emsOf),
      ),
    );
    const isStranded = (line: string) =>
      /^[\s,:;!?»、。！？」ーっゃゅょッャュョ]|[「«¡¿]$/.test(line);

    expect(layouts.filter(({ size }) => size.width > 320 || size.height > 200)).toEqual([]);
    expect(layouts.filter(({ lines }) => lines.some(isStranded))).toEqual([]);
  });
});
