// Prints how many messages of each group the message check flags in a JSON Lines file.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { runInThisContext } = require('node:vm');
const { buildSync } = require('esbuild');

const USAGE = 'Usage: node scripts/measureMessageCheck.js FILE.jsonl';
const RULES_PATH = path.join(__dirname, '../src/features/messageCheck/messageCheck.rules.js');
const LABELS = ['scam', 'legitimate'];
const GROUPS = ['scam', 'business', 'personal'];

function loadRules() {
  const { outputFiles } = buildSync({
    entryPoints: [RULES_PATH],
    bundle: true,
    write: false,
    globalName: 'rules',
  });
  return runInThisContext(`${outputFiles[0].text}; rules`);
}

function parseRecord(line, lineNumber) {
  try {
    const { text, label, category } = JSON.parse(line.trim());
    if (typeof text !== 'string') throw new Error('"text" must be a string');
    if (!LABELS.includes(label)) throw new Error(`"label" must be ${LABELS.join(' or ')}`);
    if (label === 'scam') return { text, group: 'scam' };
    return { text, group: category === 'personal' ? 'personal' : 'business' };
  } catch (error) {
    throw new Error(`Line ${lineNumber}: ${error.message}`);
  }
}

function readRecords(filePath) {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => (line.trim() ? [parseRecord(line, index + 1)] : []));
}

function summarizeRiskLevels(riskLevels) {
  const high = riskLevels.filter((riskLevel) => riskLevel === 'high').length;
  const medium = riskLevels.filter((riskLevel) => riskLevel === 'medium').length;
  const flaggedPercent = Number(((100 * (high + medium)) / riskLevels.length).toFixed(1));
  return { messages: riskLevels.length, high, medium, 'flagged %': flaggedPercent };
}

function printRates(filePath) {
  if (!filePath) throw new Error(USAGE);
  const records = readRecords(filePath);
  if (records.length === 0) throw new Error(`${filePath} has no records`);

  const { analyzeMessage } = loadRules();
  const rows = GROUPS.flatMap((group) => {
    const riskLevels = records
      .filter((record) => record.group === group)
      .map((record) => analyzeMessage(record.text).riskLevel);
    return riskLevels.length > 0 ? [[group, summarizeRiskLevels(riskLevels)]] : [];
  });
  console.table(Object.fromEntries(rows));
}

try {
  printRates(process.argv[2]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
