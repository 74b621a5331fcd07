import { createTimeSlicer } from '../../utils/scheduling';

const CHUNK_LENGTH = 100_000;

export interface SplitJson {
  /** The document with the array emptied. */
  remainder: string;
  /** JSON arrays that together hold the array's items. */
  chunks: string[];
}

/**
 * Cuts the array in the top-level field `fieldName` into chunks of about `CHUNK_LENGTH`, because
 * one `JSON.parse` of a long history would block the thread. It validates nothing: a document
 * without a complete array comes back whole as `remainder`.
 */
export async function splitJsonArray(text: string, fieldName: string): Promise<SplitJson> {
  const yieldIfDue = createTimeSlicer();
  // A string is one token, so brackets inside it do not count.
  const tokenPattern = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}[\]]/g;
  const chunks: string[] = [];
  let depth = 0;
  let previousToken = '';
  let arrayStart = -1;
  let chunkStart = -1;

  for (let match = tokenPattern.exec(text); match; match = tokenPattern.exec(text)) {
    const token = match[0];
    if (token === '{' || token === '[') {
      if (depth === 1 && token === '[' && previousToken === `"${fieldName}"`) {
        arrayStart = chunkStart = match.index + 1;
      } else if (depth === 2 && arrayStart >= 0 && match.index - chunkStart > CHUNK_LENGTH) {
        const items = text.slice(chunkStart, match.index).trimEnd();
        if (items.endsWith(',')) {
          chunks.push(`[${items.slice(0, -1)}]`);
          chunkStart = match.index;
          await yieldIfDue();
        }
      }
      depth += 1;
    } else if (token === '}' || token === ']') {
      depth -= 1;
      if (depth === 1 && arrayStart >= 0) {
        chunks.push(`[${text.slice(chunkStart, match.index)}]`);
        return { remainder: text.slice(0, arrayStart) + text.slice(match.index), chunks };
      }
    }
    previousToken = token;
  }
  return { remainder: text, chunks: [] };
}
