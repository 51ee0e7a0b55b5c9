import type { AudioNode, GainNode } from 'react-native-audio-api';
import type { AudioGraph } from './audio-host';

/**
 * A mono gain with a buffer of its own. On a phone a node with two outputs mixes wrongly, unless it
 * and the first node of each branch are of this kind.
 */
export function createJunction(
	graph: AudioGraph,
	outputs: readonly AudioNode[],
	gain = 1,
): GainNode {
	const options = { gain, channelCount: 1, channelCountMode: 'explicit' } as const;
	const junction = new graph.GainNode(graph.context, options);
	for (const output of outputs) junction.connect(output);
	return junction;
}

/** An input that is heard from one direction: -1 is the left and 1 the right. */
export function createDirection(graph: AudioGraph, output: AudioNode, pan: number): AudioNode {
	const panner = graph.context.createStereoPanner();
	panner.pan.value = pan;
	panner.connect(output);
	return createJunction(graph, [panner]);
}
