import type {OutputChunk} from './protocol';

export const MAX_CONSOLE_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 2000;

export interface ConsoleOutput {
  /** The last line is the one being written; it is empty after a line break. */
  lines: OutputChunk[];
  /** True when earlier output was dropped. */
  isTruncated: boolean;
}

export const EMPTY_OUTPUT: ConsoleOutput = {
  lines: [{stream: 'stdout', text: ''}],
  isTruncated: false,
};

/** Keeps the latest lines, and wraps long ones, so that endless printing takes bounded memory. */
export function appendOutput(
  output: ConsoleOutput,
  chunks: OutputChunk[],
  hasGap: boolean,
): ConsoleOutput {
  const lines = [...(hasGap ? EMPTY_OUTPUT : output).lines];
  for (const {stream, text} of chunks) {
    const openLine = lines.pop()?.text ?? '';
    for (const line of (openLine + text).split('\n')) {
      for (let start = 0; start === 0 || start < line.length; start += MAX_LINE_LENGTH) {
        lines.push({stream, text: line.slice(start, start + MAX_LINE_LENGTH)});
      }
    }
  }
  return {
    lines: lines.slice(-MAX_CONSOLE_LINE_COUNT),
    isTruncated: output.isTruncated || hasGap || lines.length > MAX_CONSOLE_LINE_COUNT,
  };
}

export function getOutputText({lines}: ConsoleOutput): string {
  return lines.map(line => line.text).join('\n');
}

/** Joins neighbouring lines of one stream, without the empty line after the last line break. */
export function groupByStream({lines}: ConsoleOutput): OutputChunk[] {
  const blocks: OutputChunk[] = [];
  for (const {stream, text} of lines[lines.length - 1].text === '' ? lines.slice(0, -1) : lines) {
    const block = blocks[blocks.length - 1];
    if (block?.stream === stream) {
      block.text += `\n${text}`;
    } else {
      blocks.push({stream, text});
    }
  }
  return blocks;
}
