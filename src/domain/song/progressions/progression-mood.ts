/** Each mood or occasion, and what else people type for it. */
export const PROGRESSION_MOODS = {
	sad: 'sadness, saddest, melancholy, melancholic, emotional, heartbreak, heartbroken, breakup, lonely, cry, depressing, depressed, tearful, grief, funeral, gloomy, bittersweet, tragic, unhappy',
	happy: 'happiest, cheerful, joy, joyful, fun, funny, bright, sunny, summer, feel good, positive, playful, beach',
	dark: 'moody, serious, brooding, gothic, tense, tension',
	scary: 'spooky, creepy, horror, halloween, evil, eerie, sinister, haunting, ominous',
	mysterious: 'mystery, suspense, strange, weird, unusual, magic, magical',
	dreamy: 'dream, floating, ambient, ethereal, atmospheric, spacey',
	calm: 'chill, relax, relaxing, relaxed, peaceful, mellow, soft, gentle, slow, quiet, soothing, sleep, lullaby, laid back, cosy, cozy',
	romantic: 'love, romance, wedding, tender, beautiful, pretty, valentine, sexy',
	hopeful: 'hope, uplifting, inspiring, inspirational, optimistic, motivational',
	epic: 'heroic, dramatic, powerful, triumphant, battle, boss, adventure',
	nostalgic: 'nostalgia, retro, vintage, old, oldies, old school, wistful',
	energetic: 'energy, fast, upbeat, exciting, lively, party, workout, hype, uptempo, bouncy',
	angry: 'aggressive, heavy, intense, rage, loud',
	easy: 'easiest, simple, basic, beginner, starter, kids, children',
	christmas: 'xmas, festive, carol, holiday',
} as const;

export type ProgressionMood = keyof typeof PROGRESSION_MOODS;
