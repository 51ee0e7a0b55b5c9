// Working out Material's tones is slow, so it is done here and not at each launch.
import { writeFileSync } from 'node:fs';
import { PALETTE } from './palette';

writeFileSync('assets/data/colors.json', `${JSON.stringify(PALETTE, null, '\t')}\n`);
