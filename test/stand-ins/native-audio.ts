const SPEAKER = { id: '1', name: 'Phone', category: 'Built-in Speaker' };
const HEADPHONES = { id: '2', name: 'Phone', category: 'Wired Headphones' };

const OFFLINE_RENDER_MS = 500;
const MOST_OFFLINE_VOICES = 255;

const nothing = () => undefined;

const param = () => ({
	value: 1,
	checkCurveExclusion: () => ({ status: 'success' }),
	setValueAtTime: nothing,
	linearRampToValueAtTime: nothing,
	cancelScheduledValues: nothing,
});

const nodeWith = (...params) => ({
	...Object.fromEntries(params.map((name) => [name, param()])),
	connect: nothing,
});

/**
 * Stands in for the native half of react-native-audio-api, so that the library's own JavaScript
 * runs: `module` is its TurboModule, whose `install` adds the globals that the C++ would.
 */
export function createNativeAudio(platform) {
	const listeners = new Map();
	let subscriptions = 0;

	const emit = (name, event) =>
		[...listeners.values()].forEach((each) => each.name === name && each.listener(event));

	function createSource(context) {
		let voice = {};
		let buffer;
		return {
			detune: param(),
			playbackRate: param(),
			connect: nothing,
			setBuffer: (next) => (buffer = next),
			start(time) {
				if (context.state !== 'running')
					throw new Error('A voice was made on a stopped clock.');
				// The mixer's loop of silence comes from no file.
				if (!buffer.path) return;
				const [, instrument, root] = /([a-z_]+)_(\d+)\.flac/.exec(buffer.path);
				const rate = this.playbackRate.value;
				const pitch = Number(root) + Math.round(12 * Math.log2(rate));
				const endsAt = this.loop ? Infinity : time + buffer.duration / rate;
				voice = { instrument, pitch, time, endsAt, path: buffer.path };
				audio.voices.push(voice);
			},
			stop: (time) => (voice.endsAt = time),
		};
	}

	function createGain() {
		const setValueAtTime = () => audio.gainEvents++;
		return { gain: { ...param(), setValueAtTime }, connect: nothing };
	}

	const effects = {
		createGain,
		createStereoPanner: () => nodeWith('pan'),
		createDelay: () => nodeWith('delayTime'),
		createBiquadFilter: () => nodeWith('frequency', 'detune', 'Q', 'gain'),
		createWaveShaper: () => ({ setCurve: nothing, connect: nothing }),
	};

	/** It takes its time, renders a tone whatever it was given, and hangs where the real one does. */
	function createOfflineContext(numberOfChannels, length, sampleRate) {
		const render = { voices: 0, samplesHeld: 0 };
		const tone = () => new Float32Array(length).map((_, frame) => (frame % 100) / 1e4 - 0.005);
		let suspension = async () => {};
		let resume;
		audio.renders.push(render);
		return {
			sampleRate,
			currentTime: 0,
			destination: {},
			...effects,
			createBufferSource: () => ({
				...nodeWith('detune', 'playbackRate'),
				setBuffer(buffer) {
					if (buffer?.path) render.voices++;
					if (!buffer || buffer.path) render.samplesHeld += buffer ? 1 : -1;
				},
				start: nothing,
				stop: nothing,
			}),
			suspend: () =>
				new Promise((suspended) => {
					suspension = () => new Promise((resumed) => suspended((resume = resumed)));
				}),
			resume: async () => resume(),
			async startRendering() {
				await new Promise((done) => {
					if (render.voices <= MOST_OFFLINE_VOICES) setTimeout(done, OFFLINE_RENDER_MS);
				});
				await suspension();
				return { numberOfChannels, length, getChannelData: tone };
			},
		};
	}

	function createContext(sampleRate) {
		let played = 0;
		let resumedAt = null;
		let broken = false;
		const context = {
			sampleRate,
			destination: {},
			get state() {
				return resumedAt === null ? 'suspended' : 'running';
			},
			get currentTime() {
				return played + (resumedAt === null ? 0 : (Date.now() - resumedAt) / 1000);
			},
			async resume() {
				// Android never reopens a stream that failed to start.
				broken ||= audio.failingStarts-- > 0;
				if (broken) throw new Error('Failed to resume audio context.');
				// iOS activates the session by itself.
				if (platform === 'ios') await audio.module.setAudioSessionActivity(true);
				resumedAt ??= Date.now();
			},
			async suspend() {
				played = this.currentTime;
				resumedAt = null;
			},
			close: () => context.suspend(),
			...effects,
			createBufferSource: () => createSource(context),
		};
		audio.context = context;
		return context;
	}

	const globals = {
		createAudioContext: createContext,
		createOfflineAudioContext: createOfflineContext,
		createAudioBuffer: () => ({ getChannelData: nothing }),
		createAudioDecoder: () => ({
			decodeWithFilePath: async (path) => ({
				path,
				duration: 2,
				length: 96_000,
				getChannelData: nothing,
			}),
		}),
		AudioEventEmitter: {
			addAudioEventListener(name, listener) {
				listeners.set(String(++subscriptions), { name, listener });
				return String(subscriptions);
			},
			removeAudioEventListener: (_name, id) => listeners.delete(id),
		},
	};

	const audio = {
		module: {
			install: () => Object.assign(globalThis, globals),
			setAudioSessionOptions: (category) => (audio.category = category),
			observeAudioInterruptions: (_focus, on) => (audio.hasFocus = on),
			getDevicesInfo: async () => ({ availableOutputs: audio.outputs }),
			async setAudioSessionActivity(active) {
				if (audio.inCall && platform === 'ios') throw new Error('Insufficient priority');
				audio.sessionActive = active;
			},
		},
		reset() {
			listeners.clear();
			Object.assign(audio, {
				context: null,
				category: null,
				hasFocus: false,
				sessionActive: false,
				inCall: false,
				failingStarts: 0,
				outputs: [SPEAKER],
				voices: [],
				renders: [],
				gainEvents: 0,
			});
		},
		sounding: () =>
			audio.voices.filter(
				({ endsAt }) =>
					audio.context.state === 'running' && endsAt > audio.context.currentTime,
			),
		startCall() {
			audio.inCall = true;
			if (audio.hasFocus) emit('interruption', { type: 'began', shouldResume: false });
		},
		endCall() {
			audio.inCall = false;
			if (audio.hasFocus) emit('interruption', { type: 'ended', shouldResume: true });
		},
		plugHeadphones(plugged) {
			audio.outputs = plugged ? [SPEAKER, HEADPHONES] : [SPEAKER];
			const reason = plugged ? 'NewDeviceAvailable' : 'OldDeviceUnavailable';
			if (platform === 'ios') emit('routeChange', { reason });
		},
	};
	audio.reset();
	return audio;
}
