/**
 * Interprets dreams with the app's own matcher.
 * stdin: JSON Lines `{id, locale, text}`. stdout: JSON Lines `{id, summary, symbols: [{id, spans, cueIds}]}`.
 */
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { LOCALES } from '@/core/locale';
import { interpretDream } from '@/features/symbols/data/interpreter';

const requestSchema = z.object({ id: z.union([z.string(), z.number()]), locale: z.enum(LOCALES), text: z.string() });

function interpretLine(line: string): string {
  const { id, locale, text } = requestSchema.parse(JSON.parse(line));
  const { summary, matches } = interpretDream(text, locale);
  const symbols = matches.map(({ symbolId, spans, cueIds }) => ({ id: symbolId, spans, cueIds }));
  return JSON.stringify({ id, summary, symbols });
}

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', (line) => {
  lineNumber += 1;
  if (!line.trim()) return;
  try {
    console.log(interpretLine(line));
  } catch (error) {
    console.error(
      `Invalid request on line ${lineNumber}: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`,
    );
    process.exitCode = 1;
  }
});
