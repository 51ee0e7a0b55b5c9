<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="theme-color" content="#1F5FD6" />
		<title>Chordlark</title>
		<link rel="manifest" href="/manifest.json" />
		<link rel="apple-touch-icon" href="/icon-maskable.png" />
		<style>
			/* The app fills the window, and its own lists scroll. */
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Chordlark needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
