import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

const TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.png': 'image/png' };

export const filesIn = (folder: string) =>
	readdirSync(folder, { recursive: true }).filter((name) =>
		statSync(join(folder, name)).isFile(),
	);

/** A plain file server that a test can stop. It lets the browser's own cache keep nothing. */
export async function serveFolder(folder: string) {
	const server = createServer(({ url }, response) => {
		const path = join(folder, url === '/' ? 'index.html' : decodeURIComponent(url));
		response.setHeader('Content-Type', TYPES[extname(path)] ?? 'application/octet-stream');
		response.setHeader('Cache-Control', 'no-store');
		try {
			response.end(readFileSync(path));
		} catch {
			response.writeHead(404).end();
		}
	});
	await once(server.listen(0, 'localhost'), 'listening');
	return {
		folder,
		url: `http://localhost:${server.address().port}`,
		stop() {
			server.close();
			server.closeAllConnections();
		},
	};
}
