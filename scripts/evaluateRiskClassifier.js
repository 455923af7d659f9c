// Prints the recall and false-positive rate of classifyMessageRisk for each class.
import { readFile } from 'node:fs/promises';
import { MESSAGE_RISKS } from '@leeward/domain/aiChat';
import { classifyMessageRisk } from '@leeward/domain/messageRisk';

const USAGE = 'Usage: npm run evaluate:risk -- <file.jsonl>, with one { "text", "label" } per line';

function parseLine(line, lineNumber) {
  let message;
  try {
    message = JSON.parse(line);
  } catch (error) {
    throw new SyntaxError(`line ${lineNumber} must be one JSON object`, { cause: error });
  }
  if (typeof message?.text !== 'string') {
    throw new TypeError(`line ${lineNumber}: text must be a string`);
  }
  if (!MESSAGE_RISKS.includes(message.label)) {
    throw new RangeError(
      `line ${lineNumber}: label must be one of ${MESSAGE_RISKS.join(', ')}, received ${JSON.stringify(message.label)}`,
    );
  }
  return message;
}

async function readMessages(path) {
  const content = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  const messages = content
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? [parseLine(line, index + 1)] : []));
  if (messages.length === 0) throw new RangeError('the file must hold at least one message');
  return messages;
}

function formatRate(results, isCounted) {
  if (results.length === 0) return 'no messages';
  const count = results.filter(isCounted).length;
  return `${((100 * count) / results.length).toFixed(1)}% (${count}/${results.length})`;
}

function printRow(cells) {
  console.log(
    cells
      .map((cell) => cell.padEnd(22))
      .join('')
      .trimEnd(),
  );
}

function printReport(messages) {
  const results = messages.map(({ text, label }) => ({ label, risk: classifyMessageRisk(text) }));
  printRow(['class', 'recall', 'false-positive rate']);
  for (const riskClass of MESSAGE_RISKS) {
    const positives = results.filter(({ label }) => label === riskClass);
    const negatives = results.filter(({ label }) => label !== riskClass);
    const isPredicted = ({ risk }) => risk === riskClass;
    printRow([riskClass, formatRate(positives, isPredicted), formatRate(negatives, isPredicted)]);
  }
  const harmlessResults = results.filter(({ label }) => label === 'none');
  const flaggedRate = formatRate(harmlessResults, ({ risk }) => risk !== 'none');
  console.log(`\nMessages labelled none and flagged as any risk: ${flaggedRate}`);
}

const paths = process.argv.slice(2);
if (paths.length !== 1) {
  console.error(USAGE);
  process.exit(2);
}

try {
  printReport(await readMessages(paths[0]));
} catch (error) {
  console.error(`${paths[0]}: ${error.message}`);
  process.exitCode = 1;
}
