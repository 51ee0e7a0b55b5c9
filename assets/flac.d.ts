declare module '*.flac' {
	/** An asset number on a phone, a URL on the web. */
	const file: number | string;
	export default file;
}
