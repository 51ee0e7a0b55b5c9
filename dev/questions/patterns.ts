import { PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { success, type Result } from '@domain/result';

export function answer(): Result<object> {
	return success({ patterns: PATTERNS });
}
