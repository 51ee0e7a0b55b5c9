const { execSync } = require('node:child_process');

// The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(`npm run -s offline -- export -p ios -p android --output-dir build/bundles ${bytecode}`, {
	stdio: 'inherit',
});
