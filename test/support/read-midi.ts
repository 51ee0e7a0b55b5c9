import { parseMidi } from 'midi-file';

function timedEvents(events) {
	let tick = 0;
	return events.map((event) => ({ ...event, tick: (tick += event.deltaTime) }));
}

/** Throws unless each note has one note-off, with no overlap on one pitch. */
function pairedNotes(events) {
	const notes = [];
	const sounding = new Map();
	for (const { type, tick, channel, noteNumber: pitch, velocity } of events) {
		if (type === 'noteOn') {
			if (sounding.has(pitch))
				throw new Error(`Pitch ${pitch} overlaps itself at tick ${tick}.`);
			notes.push({ channel, pitch, velocity, on: tick, off: null });
			sounding.set(pitch, notes.at(-1));
		} else if (type === 'noteOff') {
			if (!sounding.has(pitch)) throw new Error(`A stray note-off at tick ${tick}.`);
			sounding.get(pitch).off = tick;
			sounding.delete(pitch);
		}
	}
	if (sounding.size > 0) throw new Error('A note has no note-off.');
	return notes;
}

/** A MIDI file as an independent reader finds it. */
export function readMidi(bytes) {
	const { header, tracks } = parseMidi(bytes);
	return {
		header,
		tracks: tracks.map(timedEvents).map((events) => {
			const eventsOf = (type) => events.filter((event) => event.type === type);
			const name = Buffer.from(eventsOf('trackName')[0].text, 'latin1').toString('utf8');
			return { name, notes: pairedNotes(events), eventsOf };
		}),
	};
}
