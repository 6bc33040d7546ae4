import {
	describeAmount,
	describeAssumptions,
	describeFinding,
	describePremiums,
	describeStanding,
	describeTarget,
	describeVerdict,
	wordsIn,
} from '../../domain/coverage/wording.js';
import { formatTable, printable } from './output.js';

// The table library's layout takes quadratic time, so a long list is set in blocks.
const ROWS_PER_TABLE = 200;

const HEADS = {
	en: {
		totals: ['Category', 'Held', 'Gap', 'Accident', 'Target'],
		lines: ['Insurer', 'Line', 'Category', 'Amount', 'Why'],
	},
	ko: {
		totals: ['보장', '현재', '부족', '상해·재해', '권장'],
		lines: ['보험사', '특약', '보장', '금액', '판단'],
	},
};

function totalsTable(report, language) {
	const words = wordsIn(language);
	const rows = report.perCategory.map((row) => {
		const { accident, target } = report.categories[row.category];
		return [
			words.categories[row.category],
			words.won(row.held),
			describeStanding(row, language),
			accident === null ? '' : words.won(accident),
			describeTarget(target, language),
		];
	});
	return formatTable(rows, { head: HEADS[language].totals, colAligns: ['left', 'right', 'right', 'right'] });
}

function linesTables({ lines }, language) {
	const words = wordsIn(language);
	const rows = lines.map((line) => [
		line.insurer,
		line.name,
		(line.category === 'other' && words.topics[line.topic]) || words.categories[line.category],
		describeAmount(line, language),
		words.reasons[line.reason],
	]);
	const layout = { head: HEADS[language].lines, colAligns: ['left', 'left', 'left', 'right'] };
	return Array.from({ length: Math.ceil(rows.length / ROWS_PER_TABLE) }, (_, block) =>
		formatTable(rows.slice(block * ROWS_PER_TABLE, (block + 1) * ROWS_PER_TABLE), layout),
	);
}

/** A report as text for a terminal. */
export function formatReport(report, language) {
	const findings = report.findings.map((finding) => describeFinding(finding, language));
	return [
		`${describeVerdict(report.perCategory, language)} (${report.asOf})\n${describePremiums(report, language)}`,
		totalsTable(report, language),
		findings.map(({ title, detail }) => printable(`- ${title}: ${detail}`)).join('\n'),
		...linesTables(report, language),
		describeAssumptions(report.person, language),
		`${wordsIn(language).guidance} (${printable(report.guidelineVersion)})`,
	]
		.filter(Boolean)
		.join('\n\n');
}
