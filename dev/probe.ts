// Answers the app's musical questions without a screen: one JSON line in, one JSON line out.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { createInterface } from 'node:readline';
import type { Result } from '@domain/result';

interface QuestionModule {
	answer(question: unknown): Result<object> | Promise<Result<object>>;
}

// The sample bank imports its files as assets, and here an asset is its path.
require.extensions['.flac'] = (asset, path) => (asset.exports = path);

const QUESTIONS = readdirSync(join(__dirname, 'questions')).map((file) => parse(file).name);

function readQuestion(line: string): { ask: string } {
	try {
		return { ...JSON.parse(line) };
	} catch {
		throw new Error('Write one JSON object a line, such as {"ask":"progressions"}.');
	}
}

async function reply(line: string): Promise<object> {
	const question = readQuestion(line);
	if (!QUESTIONS.includes(question.ask)) return { error: `Ask one of: ${QUESTIONS.join(', ')}.` };
	const { answer }: QuestionModule = await import(`./questions/${question.ask}.ts`);
	const result = await answer(question);
	return result.ok ? result.value : { error: result.message };
}

async function main(): Promise<void> {
	for await (const line of createInterface({ input: process.stdin })) {
		if (line.trim() === '') continue;
		const answer = await reply(line).catch((error: Error) => ({ error: error.message }));
		console.log(JSON.stringify(answer));
	}
}

void main();
