// Written by `npm run build:samples`.
import piano_31 from './piano_31.flac';
import piano_35 from './piano_35.flac';
import piano_39 from './piano_39.flac';
import piano_43 from './piano_43.flac';
import piano_47 from './piano_47.flac';
import piano_51 from './piano_51.flac';
import piano_55 from './piano_55.flac';
import piano_59 from './piano_59.flac';
import piano_63 from './piano_63.flac';
import piano_67 from './piano_67.flac';
import piano_71 from './piano_71.flac';
import piano_75 from './piano_75.flac';
import piano_79 from './piano_79.flac';
import piano_83 from './piano_83.flac';
import piano_87 from './piano_87.flac';
import piano_91 from './piano_91.flac';
import piano_95 from './piano_95.flac';
import electric_piano_42 from './electric_piano_42.flac';
import electric_piano_47 from './electric_piano_47.flac';
import electric_piano_52 from './electric_piano_52.flac';
import electric_piano_57 from './electric_piano_57.flac';
import electric_piano_62 from './electric_piano_62.flac';
import electric_piano_67 from './electric_piano_67.flac';
import electric_piano_72 from './electric_piano_72.flac';
import electric_piano_77 from './electric_piano_77.flac';
import electric_piano_82 from './electric_piano_82.flac';
import electric_piano_87 from './electric_piano_87.flac';
import vibes_46 from './vibes_46.flac';
import vibes_53 from './vibes_53.flac';
import vibes_60 from './vibes_60.flac';
import vibes_67 from './vibes_67.flac';
import vibes_74 from './vibes_74.flac';
import vibes_81 from './vibes_81.flac';
import vibes_88 from './vibes_88.flac';
import organ_42 from './organ_42.flac';
import organ_47 from './organ_47.flac';
import organ_52 from './organ_52.flac';
import organ_57 from './organ_57.flac';
import organ_62 from './organ_62.flac';
import organ_67 from './organ_67.flac';
import organ_72 from './organ_72.flac';
import organ_77 from './organ_77.flac';
import organ_82 from './organ_82.flac';
import organ_87 from './organ_87.flac';
import nylon_guitar_42 from './nylon_guitar_42.flac';
import nylon_guitar_47 from './nylon_guitar_47.flac';
import nylon_guitar_52 from './nylon_guitar_52.flac';
import nylon_guitar_57 from './nylon_guitar_57.flac';
import nylon_guitar_62 from './nylon_guitar_62.flac';
import nylon_guitar_67 from './nylon_guitar_67.flac';
import nylon_guitar_72 from './nylon_guitar_72.flac';
import nylon_guitar_77 from './nylon_guitar_77.flac';
import nylon_guitar_82 from './nylon_guitar_82.flac';
import steel_guitar_42 from './steel_guitar_42.flac';
import steel_guitar_47 from './steel_guitar_47.flac';
import steel_guitar_52 from './steel_guitar_52.flac';
import steel_guitar_57 from './steel_guitar_57.flac';
import steel_guitar_62 from './steel_guitar_62.flac';
import steel_guitar_67 from './steel_guitar_67.flac';
import steel_guitar_72 from './steel_guitar_72.flac';
import steel_guitar_77 from './steel_guitar_77.flac';
import steel_guitar_82 from './steel_guitar_82.flac';
import clean_guitar_42 from './clean_guitar_42.flac';
import clean_guitar_47 from './clean_guitar_47.flac';
import clean_guitar_52 from './clean_guitar_52.flac';
import clean_guitar_57 from './clean_guitar_57.flac';
import clean_guitar_62 from './clean_guitar_62.flac';
import clean_guitar_67 from './clean_guitar_67.flac';
import clean_guitar_72 from './clean_guitar_72.flac';
import clean_guitar_77 from './clean_guitar_77.flac';
import clean_guitar_82 from './clean_guitar_82.flac';
import muted_guitar_42 from './muted_guitar_42.flac';
import muted_guitar_47 from './muted_guitar_47.flac';
import muted_guitar_52 from './muted_guitar_52.flac';
import muted_guitar_57 from './muted_guitar_57.flac';
import muted_guitar_62 from './muted_guitar_62.flac';
import muted_guitar_67 from './muted_guitar_67.flac';
import muted_guitar_72 from './muted_guitar_72.flac';
import muted_guitar_77 from './muted_guitar_77.flac';
import muted_guitar_82 from './muted_guitar_82.flac';
import driven_guitar_42 from './driven_guitar_42.flac';
import driven_guitar_47 from './driven_guitar_47.flac';
import driven_guitar_52 from './driven_guitar_52.flac';
import driven_guitar_57 from './driven_guitar_57.flac';
import driven_guitar_62 from './driven_guitar_62.flac';
import driven_guitar_67 from './driven_guitar_67.flac';
import driven_guitar_72 from './driven_guitar_72.flac';
import driven_guitar_77 from './driven_guitar_77.flac';
import driven_guitar_82 from './driven_guitar_82.flac';
import upright_bass_30 from './upright_bass_30.flac';
import upright_bass_35 from './upright_bass_35.flac';
import upright_bass_40 from './upright_bass_40.flac';
import upright_bass_45 from './upright_bass_45.flac';
import upright_bass_50 from './upright_bass_50.flac';
import upright_bass_55 from './upright_bass_55.flac';
import upright_bass_60 from './upright_bass_60.flac';
import electric_bass_30 from './electric_bass_30.flac';
import electric_bass_35 from './electric_bass_35.flac';
import electric_bass_40 from './electric_bass_40.flac';
import electric_bass_45 from './electric_bass_45.flac';
import electric_bass_50 from './electric_bass_50.flac';
import electric_bass_55 from './electric_bass_55.flac';
import electric_bass_60 from './electric_bass_60.flac';
import synth_bass_30 from './synth_bass_30.flac';
import synth_bass_35 from './synth_bass_35.flac';
import synth_bass_40 from './synth_bass_40.flac';
import synth_bass_45 from './synth_bass_45.flac';
import synth_bass_50 from './synth_bass_50.flac';
import synth_bass_55 from './synth_bass_55.flac';
import synth_bass_60 from './synth_bass_60.flac';
import strings_37 from './strings_37.flac';
import strings_42 from './strings_42.flac';
import strings_47 from './strings_47.flac';
import strings_52 from './strings_52.flac';
import strings_57 from './strings_57.flac';
import strings_62 from './strings_62.flac';
import strings_67 from './strings_67.flac';
import strings_72 from './strings_72.flac';
import strings_77 from './strings_77.flac';
import strings_82 from './strings_82.flac';
import strings_87 from './strings_87.flac';
import flute_42 from './flute_42.flac';
import flute_47 from './flute_47.flac';
import flute_52 from './flute_52.flac';
import flute_57 from './flute_57.flac';
import flute_62 from './flute_62.flac';
import flute_67 from './flute_67.flac';
import flute_72 from './flute_72.flac';
import flute_77 from './flute_77.flac';
import flute_82 from './flute_82.flac';
import flute_87 from './flute_87.flac';
import flute_92 from './flute_92.flac';
import flute_97 from './flute_97.flac';
import pad_40 from './pad_40.flac';
import pad_47 from './pad_47.flac';
import pad_54 from './pad_54.flac';
import pad_61 from './pad_61.flac';
import pad_68 from './pad_68.flac';
import pad_75 from './pad_75.flac';
import pad_82 from './pad_82.flac';
import standard_kit_36 from './standard_kit_36.flac';
import standard_kit_37 from './standard_kit_37.flac';
import standard_kit_38 from './standard_kit_38.flac';
import standard_kit_39 from './standard_kit_39.flac';
import standard_kit_40 from './standard_kit_40.flac';
import standard_kit_42 from './standard_kit_42.flac';
import standard_kit_43 from './standard_kit_43.flac';
import standard_kit_44 from './standard_kit_44.flac';
import standard_kit_45 from './standard_kit_45.flac';
import standard_kit_46 from './standard_kit_46.flac';
import standard_kit_48 from './standard_kit_48.flac';
import standard_kit_49 from './standard_kit_49.flac';
import standard_kit_51 from './standard_kit_51.flac';
import standard_kit_53 from './standard_kit_53.flac';
import standard_kit_54 from './standard_kit_54.flac';
import standard_kit_56 from './standard_kit_56.flac';
import standard_kit_60 from './standard_kit_60.flac';
import standard_kit_61 from './standard_kit_61.flac';
import standard_kit_62 from './standard_kit_62.flac';
import standard_kit_63 from './standard_kit_63.flac';
import standard_kit_64 from './standard_kit_64.flac';
import standard_kit_69 from './standard_kit_69.flac';
import standard_kit_70 from './standard_kit_70.flac';
import standard_kit_75 from './standard_kit_75.flac';
import machine_kit_36 from './machine_kit_36.flac';
import machine_kit_37 from './machine_kit_37.flac';
import machine_kit_38 from './machine_kit_38.flac';
import machine_kit_39 from './machine_kit_39.flac';
import machine_kit_40 from './machine_kit_40.flac';
import machine_kit_42 from './machine_kit_42.flac';
import machine_kit_43 from './machine_kit_43.flac';
import machine_kit_44 from './machine_kit_44.flac';
import machine_kit_45 from './machine_kit_45.flac';
import machine_kit_46 from './machine_kit_46.flac';
import machine_kit_48 from './machine_kit_48.flac';
import machine_kit_49 from './machine_kit_49.flac';
import machine_kit_51 from './machine_kit_51.flac';
import machine_kit_53 from './machine_kit_53.flac';
import machine_kit_54 from './machine_kit_54.flac';
import machine_kit_56 from './machine_kit_56.flac';
import machine_kit_60 from './machine_kit_60.flac';
import machine_kit_61 from './machine_kit_61.flac';
import machine_kit_62 from './machine_kit_62.flac';
import machine_kit_63 from './machine_kit_63.flac';
import machine_kit_64 from './machine_kit_64.flac';
import machine_kit_69 from './machine_kit_69.flac';
import machine_kit_70 from './machine_kit_70.flac';
import machine_kit_75 from './machine_kit_75.flac';
import brush_kit_36 from './brush_kit_36.flac';
import brush_kit_37 from './brush_kit_37.flac';
import brush_kit_38 from './brush_kit_38.flac';
import brush_kit_39 from './brush_kit_39.flac';
import brush_kit_40 from './brush_kit_40.flac';
import brush_kit_42 from './brush_kit_42.flac';
import brush_kit_43 from './brush_kit_43.flac';
import brush_kit_44 from './brush_kit_44.flac';
import brush_kit_45 from './brush_kit_45.flac';
import brush_kit_46 from './brush_kit_46.flac';
import brush_kit_48 from './brush_kit_48.flac';
import brush_kit_49 from './brush_kit_49.flac';
import brush_kit_51 from './brush_kit_51.flac';
import brush_kit_53 from './brush_kit_53.flac';
import brush_kit_54 from './brush_kit_54.flac';
import brush_kit_56 from './brush_kit_56.flac';
import brush_kit_60 from './brush_kit_60.flac';
import brush_kit_61 from './brush_kit_61.flac';
import brush_kit_62 from './brush_kit_62.flac';
import brush_kit_63 from './brush_kit_63.flac';
import brush_kit_64 from './brush_kit_64.flac';
import brush_kit_69 from './brush_kit_69.flac';
import brush_kit_70 from './brush_kit_70.flac';
import brush_kit_75 from './brush_kit_75.flac';
import click_76 from './click_76.flac';
import click_77 from './click_77.flac';

export const SAMPLE_BANK = {
	piano: [
		{ file: piano_31, pitch: 31, gain: 0.193, cents: -12 },
		{ file: piano_35, pitch: 35, gain: 0.18, cents: -11 },
		{ file: piano_39, pitch: 39, gain: 0.191, cents: -7 },
		{ file: piano_43, pitch: 43, gain: 0.195, cents: -10 },
		{ file: piano_47, pitch: 47, gain: 0.148, cents: -1 },
		{ file: piano_51, pitch: 51, gain: 0.167, cents: -3 },
		{ file: piano_55, pitch: 55, gain: 0.132, cents: -2 },
		{ file: piano_59, pitch: 59, gain: 0.168, cents: -2 },
		{ file: piano_63, pitch: 63, gain: 0.148, cents: -1 },
		{ file: piano_67, pitch: 67, gain: 0.148, cents: -2 },
		{ file: piano_71, pitch: 71, gain: 0.157, cents: 0 },
		{ file: piano_75, pitch: 75, gain: 0.118, cents: -1 },
		{ file: piano_79, pitch: 79, gain: 0.148, cents: 1 },
		{ file: piano_83, pitch: 83, gain: 0.129, cents: 1 },
		{ file: piano_87, pitch: 87, gain: 0.136, cents: 7 },
		{ file: piano_91, pitch: 91, gain: 0.144, cents: 6 },
		{ file: piano_95, pitch: 95, gain: 0.147, cents: 12 },
	],
	electric_piano: [
		{ file: electric_piano_42, pitch: 42, gain: 0.164, cents: 1 },
		{ file: electric_piano_47, pitch: 47, gain: 0.131, cents: -2 },
		{ file: electric_piano_52, pitch: 52, gain: 0.115, cents: 2 },
		{ file: electric_piano_57, pitch: 57, gain: 0.114, cents: 2 },
		{ file: electric_piano_62, pitch: 62, gain: 0.104, cents: 3 },
		{ file: electric_piano_67, pitch: 67, gain: 0.0887, cents: -1 },
		{ file: electric_piano_72, pitch: 72, gain: 0.0812, cents: -1 },
		{ file: electric_piano_77, pitch: 77, gain: 0.0786, cents: 0 },
		{ file: electric_piano_82, pitch: 82, gain: 0.0809, cents: 3 },
		{ file: electric_piano_87, pitch: 87, gain: 0.0764, cents: 3 },
	],
	vibes: [
		{ file: vibes_46, pitch: 46, gain: 0.144, cents: 1 },
		{ file: vibes_53, pitch: 53, gain: 0.126, cents: 0 },
		{ file: vibes_60, pitch: 60, gain: 0.143, cents: 1 },
		{ file: vibes_67, pitch: 67, gain: 0.145, cents: 6 },
		{ file: vibes_74, pitch: 74, gain: 0.122, cents: 3 },
		{ file: vibes_81, pitch: 81, gain: 0.169, cents: -3 },
		{ file: vibes_88, pitch: 88, gain: 0.146, cents: -3 },
	],
	organ: [
		{ file: organ_42, pitch: 42, gain: 0.219, cents: 1, loopStart: 0.5 },
		{ file: organ_47, pitch: 47, gain: 0.191, cents: 1, loopStart: 0.5 },
		{ file: organ_52, pitch: 52, gain: 0.173, cents: 1, loopStart: 0.5 },
		{ file: organ_57, pitch: 57, gain: 0.164, cents: 1, loopStart: 0.5 },
		{ file: organ_62, pitch: 62, gain: 0.161, cents: 2, loopStart: 0.5 },
		{ file: organ_67, pitch: 67, gain: 0.164, cents: 2, loopStart: 0.5 },
		{ file: organ_72, pitch: 72, gain: 0.196, cents: 2, loopStart: 0.5 },
		{ file: organ_77, pitch: 77, gain: 0.189, cents: 2, loopStart: 0.5 },
		{ file: organ_82, pitch: 82, gain: 0.212, cents: 2, loopStart: 0.5 },
		{ file: organ_87, pitch: 87, gain: 0.205, cents: 2, loopStart: 0.5 },
	],
	nylon_guitar: [
		{ file: nylon_guitar_42, pitch: 42, gain: 0.156, cents: 0 },
		{ file: nylon_guitar_47, pitch: 47, gain: 0.13, cents: 1 },
		{ file: nylon_guitar_52, pitch: 52, gain: 0.149, cents: 0 },
		{ file: nylon_guitar_57, pitch: 57, gain: 0.148, cents: -2 },
		{ file: nylon_guitar_62, pitch: 62, gain: 0.186, cents: -3 },
		{ file: nylon_guitar_67, pitch: 67, gain: 0.195, cents: -1 },
		{ file: nylon_guitar_72, pitch: 72, gain: 0.205, cents: -1 },
		{ file: nylon_guitar_77, pitch: 77, gain: 0.24, cents: -1 },
		{ file: nylon_guitar_82, pitch: 82, gain: 0.25, cents: -1 },
	],
	steel_guitar: [
		{ file: steel_guitar_42, pitch: 42, gain: 0.146, cents: -2 },
		{ file: steel_guitar_47, pitch: 47, gain: 0.182, cents: 2 },
		{ file: steel_guitar_52, pitch: 52, gain: 0.224, cents: -1 },
		{ file: steel_guitar_57, pitch: 57, gain: 0.186, cents: -1 },
		{ file: steel_guitar_62, pitch: 62, gain: 0.181, cents: 0 },
		{ file: steel_guitar_67, pitch: 67, gain: 0.229, cents: -1 },
		{ file: steel_guitar_72, pitch: 72, gain: 0.202, cents: 2 },
		{ file: steel_guitar_77, pitch: 77, gain: 0.239, cents: 0 },
		{ file: steel_guitar_82, pitch: 82, gain: 0.241, cents: 0 },
	],
	clean_guitar: [
		{ file: clean_guitar_42, pitch: 42, gain: 0.184, cents: -4 },
		{ file: clean_guitar_47, pitch: 47, gain: 0.178, cents: 0 },
		{ file: clean_guitar_52, pitch: 52, gain: 0.154, cents: 1 },
		{ file: clean_guitar_57, pitch: 57, gain: 0.158, cents: -3 },
		{ file: clean_guitar_62, pitch: 62, gain: 0.162, cents: -3 },
		{ file: clean_guitar_67, pitch: 67, gain: 0.15, cents: -1 },
		{ file: clean_guitar_72, pitch: 72, gain: 0.114, cents: -2 },
		{ file: clean_guitar_77, pitch: 77, gain: 0.167, cents: -1 },
		{ file: clean_guitar_82, pitch: 82, gain: 0.159, cents: -1 },
	],
	muted_guitar: [
		{ file: muted_guitar_42, pitch: 42, gain: 0.175, cents: 0 },
		{ file: muted_guitar_47, pitch: 47, gain: 0.199, cents: -1 },
		{ file: muted_guitar_52, pitch: 52, gain: 0.247, cents: -1 },
		{ file: muted_guitar_57, pitch: 57, gain: 0.25, cents: -7 },
		{ file: muted_guitar_62, pitch: 62, gain: 0.25, cents: -1 },
		{ file: muted_guitar_67, pitch: 67, gain: 0.25, cents: 2 },
		{ file: muted_guitar_72, pitch: 72, gain: 0.25, cents: 2 },
		{ file: muted_guitar_77, pitch: 77, gain: 0.25, cents: 2 },
		{ file: muted_guitar_82, pitch: 82, gain: 0.25, cents: 2 },
	],
	driven_guitar: [
		{ file: driven_guitar_42, pitch: 42, gain: 0.141, cents: -4, loopStart: 1.5 },
		{ file: driven_guitar_47, pitch: 47, gain: 0.216, cents: 0, loopStart: 1.5 },
		{ file: driven_guitar_52, pitch: 52, gain: 0.153, cents: -8, loopStart: 1.5 },
		{ file: driven_guitar_57, pitch: 57, gain: 0.178, cents: -2, loopStart: 1.5 },
		{ file: driven_guitar_62, pitch: 62, gain: 0.119, cents: -2, loopStart: 1.5 },
		{ file: driven_guitar_67, pitch: 67, gain: 0.121, cents: -2, loopStart: 1.5 },
		{ file: driven_guitar_72, pitch: 72, gain: 0.133, cents: -1, loopStart: 1.5 },
		{ file: driven_guitar_77, pitch: 77, gain: 0.125, cents: 0, loopStart: 1.5 },
		{ file: driven_guitar_82, pitch: 82, gain: 0.131, cents: 0, loopStart: 1.5 },
	],
	upright_bass: [
		{ file: upright_bass_30, pitch: 30, gain: 0.193, cents: -1 },
		{ file: upright_bass_35, pitch: 35, gain: 0.184, cents: -1 },
		{ file: upright_bass_40, pitch: 40, gain: 0.174, cents: 0 },
		{ file: upright_bass_45, pitch: 45, gain: 0.179, cents: -2 },
		{ file: upright_bass_50, pitch: 50, gain: 0.162, cents: 0 },
		{ file: upright_bass_55, pitch: 55, gain: 0.182, cents: 0 },
		{ file: upright_bass_60, pitch: 60, gain: 0.189, cents: 0 },
	],
	electric_bass: [
		{ file: electric_bass_30, pitch: 30, gain: 0.159, cents: 1 },
		{ file: electric_bass_35, pitch: 35, gain: 0.16, cents: 1 },
		{ file: electric_bass_40, pitch: 40, gain: 0.164, cents: -1 },
		{ file: electric_bass_45, pitch: 45, gain: 0.204, cents: 1 },
		{ file: electric_bass_50, pitch: 50, gain: 0.161, cents: -1 },
		{ file: electric_bass_55, pitch: 55, gain: 0.164, cents: -1 },
		{ file: electric_bass_60, pitch: 60, gain: 0.166, cents: 0 },
	],
	synth_bass: [
		{ file: synth_bass_30, pitch: 30, gain: 0.149, cents: -1 },
		{ file: synth_bass_35, pitch: 35, gain: 0.127, cents: -1 },
		{ file: synth_bass_40, pitch: 40, gain: 0.115, cents: -1 },
		{ file: synth_bass_45, pitch: 45, gain: 0.107, cents: -1 },
		{ file: synth_bass_50, pitch: 50, gain: 0.104, cents: -2 },
		{ file: synth_bass_55, pitch: 55, gain: 0.102, cents: -3 },
		{ file: synth_bass_60, pitch: 60, gain: 0.102, cents: -2 },
	],
	strings: [
		{ file: strings_37, pitch: 37, gain: 0.169, cents: -2, loopStart: 0.5 },
		{ file: strings_42, pitch: 42, gain: 0.159, cents: -3, loopStart: 0.5 },
		{ file: strings_47, pitch: 47, gain: 0.194, cents: -3, loopStart: 0.5 },
		{ file: strings_52, pitch: 52, gain: 0.217, cents: 1, loopStart: 0.5 },
		{ file: strings_57, pitch: 57, gain: 0.209, cents: -3, loopStart: 0.5 },
		{ file: strings_62, pitch: 62, gain: 0.198, cents: -7, loopStart: 0.5 },
		{ file: strings_67, pitch: 67, gain: 0.194, cents: 0, loopStart: 0.5 },
		{ file: strings_72, pitch: 72, gain: 0.16, cents: 4, loopStart: 0.5 },
		{ file: strings_77, pitch: 77, gain: 0.157, cents: -6, loopStart: 0.5 },
		{ file: strings_82, pitch: 82, gain: 0.144, cents: 3, loopStart: 0.5 },
		{ file: strings_87, pitch: 87, gain: 0.157, cents: 5, loopStart: 0.5 },
	],
	flute: [
		{ file: flute_42, pitch: 42, gain: 0.146, cents: 9, loopStart: 0.5 },
		{ file: flute_47, pitch: 47, gain: 0.151, cents: 9, loopStart: 0.5 },
		{ file: flute_52, pitch: 52, gain: 0.165, cents: 8, loopStart: 0.5 },
		{ file: flute_57, pitch: 57, gain: 0.159, cents: 7, loopStart: 0.5 },
		{ file: flute_62, pitch: 62, gain: 0.154, cents: 5, loopStart: 0.5 },
		{ file: flute_67, pitch: 67, gain: 0.128, cents: 7, loopStart: 0.5 },
		{ file: flute_72, pitch: 72, gain: 0.119, cents: 3, loopStart: 0.5 },
		{ file: flute_77, pitch: 77, gain: 0.115, cents: 5, loopStart: 0.5 },
		{ file: flute_82, pitch: 82, gain: 0.102, cents: 8, loopStart: 0.5 },
		{ file: flute_87, pitch: 87, gain: 0.0846, cents: 2, loopStart: 0.5 },
		{ file: flute_92, pitch: 92, gain: 0.0716, cents: 2, loopStart: 0.5 },
		{ file: flute_97, pitch: 97, gain: 0.0657, cents: 3, loopStart: 0.5 },
	],
	pad: [
		{ file: pad_40, pitch: 40, gain: 0.189, cents: 3, loopStart: 0.5 },
		{ file: pad_47, pitch: 47, gain: 0.19, cents: 7, loopStart: 0.5 },
		{ file: pad_54, pitch: 54, gain: 0.187, cents: -8, loopStart: 0.5 },
		{ file: pad_61, pitch: 61, gain: 0.172, cents: -2, loopStart: 0.5 },
		{ file: pad_68, pitch: 68, gain: 0.154, cents: -9, loopStart: 0.5 },
		{ file: pad_75, pitch: 75, gain: 0.166, cents: -2, loopStart: 0.5 },
		{ file: pad_82, pitch: 82, gain: 0.198, cents: -1, loopStart: 0.5 },
	],
	standard_kit: [
		{ file: standard_kit_36, pitch: 36, gain: 0.359 },
		{ file: standard_kit_37, pitch: 37, gain: 0.153 },
		{ file: standard_kit_38, pitch: 38, gain: 0.2 },
		{ file: standard_kit_39, pitch: 39, gain: 0.223 },
		{ file: standard_kit_40, pitch: 40, gain: 0.217 },
		{ file: standard_kit_42, pitch: 42, gain: 0.0763 },
		{ file: standard_kit_43, pitch: 43, gain: 0.139 },
		{ file: standard_kit_44, pitch: 44, gain: 0.103 },
		{ file: standard_kit_45, pitch: 45, gain: 0.207 },
		{ file: standard_kit_46, pitch: 46, gain: 0.0645 },
		{ file: standard_kit_48, pitch: 48, gain: 0.171 },
		{ file: standard_kit_49, pitch: 49, gain: 0.102 },
		{ file: standard_kit_51, pitch: 51, gain: 0.0857 },
		{ file: standard_kit_53, pitch: 53, gain: 0.0826 },
		{ file: standard_kit_54, pitch: 54, gain: 0.168 },
		{ file: standard_kit_56, pitch: 56, gain: 0.151 },
		{ file: standard_kit_60, pitch: 60, gain: 0.146 },
		{ file: standard_kit_61, pitch: 61, gain: 0.147 },
		{ file: standard_kit_62, pitch: 62, gain: 0.131 },
		{ file: standard_kit_63, pitch: 63, gain: 0.144 },
		{ file: standard_kit_64, pitch: 64, gain: 0.146 },
		{ file: standard_kit_69, pitch: 69, gain: 0.223 },
		{ file: standard_kit_70, pitch: 70, gain: 0.21 },
		{ file: standard_kit_75, pitch: 75, gain: 0.229 },
	],
	machine_kit: [
		{ file: machine_kit_36, pitch: 36, gain: 0.224 },
		{ file: machine_kit_37, pitch: 37, gain: 0.148 },
		{ file: machine_kit_38, pitch: 38, gain: 0.232 },
		{ file: machine_kit_39, pitch: 39, gain: 0.228 },
		{ file: machine_kit_40, pitch: 40, gain: 0.232 },
		{ file: machine_kit_42, pitch: 42, gain: 0.235 },
		{ file: machine_kit_43, pitch: 43, gain: 0.224 },
		{ file: machine_kit_44, pitch: 44, gain: 0.241 },
		{ file: machine_kit_45, pitch: 45, gain: 0.224 },
		{ file: machine_kit_46, pitch: 46, gain: 0.241 },
		{ file: machine_kit_48, pitch: 48, gain: 0.224 },
		{ file: machine_kit_49, pitch: 49, gain: 0.123 },
		{ file: machine_kit_51, pitch: 51, gain: 0.299 },
		{ file: machine_kit_53, pitch: 53, gain: 0.1 },
		{ file: machine_kit_54, pitch: 54, gain: 0.162 },
		{ file: machine_kit_56, pitch: 56, gain: 0.224 },
		{ file: machine_kit_60, pitch: 60, gain: 0.141 },
		{ file: machine_kit_61, pitch: 61, gain: 0.142 },
		{ file: machine_kit_62, pitch: 62, gain: 0.177 },
		{ file: machine_kit_63, pitch: 63, gain: 0.181 },
		{ file: machine_kit_64, pitch: 64, gain: 0.182 },
		{ file: machine_kit_69, pitch: 69, gain: 0.215 },
		{ file: machine_kit_70, pitch: 70, gain: 0.203 },
		{ file: machine_kit_75, pitch: 75, gain: 0.209 },
	],
	brush_kit: [
		{ file: brush_kit_36, pitch: 36, gain: 0.362 },
		{ file: brush_kit_37, pitch: 37, gain: 0.251 },
		{ file: brush_kit_38, pitch: 38, gain: 0.195 },
		{ file: brush_kit_39, pitch: 39, gain: 0.228 },
		{ file: brush_kit_40, pitch: 40, gain: 0.119 },
		{ file: brush_kit_42, pitch: 42, gain: 0.0415 },
		{ file: brush_kit_43, pitch: 43, gain: 0.228 },
		{ file: brush_kit_44, pitch: 44, gain: 0.0561 },
		{ file: brush_kit_45, pitch: 45, gain: 0.324 },
		{ file: brush_kit_46, pitch: 46, gain: 0.0351 },
		{ file: brush_kit_48, pitch: 48, gain: 0.267 },
		{ file: brush_kit_49, pitch: 49, gain: 0.21 },
		{ file: brush_kit_51, pitch: 51, gain: 0.177 },
		{ file: brush_kit_53, pitch: 53, gain: 0.171 },
		{ file: brush_kit_54, pitch: 54, gain: 0.263 },
		{ file: brush_kit_56, pitch: 56, gain: 0.249 },
		{ file: brush_kit_60, pitch: 60, gain: 0.24 },
		{ file: brush_kit_61, pitch: 61, gain: 0.241 },
		{ file: brush_kit_62, pitch: 62, gain: 0.214 },
		{ file: brush_kit_63, pitch: 63, gain: 0.237 },
		{ file: brush_kit_64, pitch: 64, gain: 0.24 },
		{ file: brush_kit_69, pitch: 69, gain: 0.349 },
		{ file: brush_kit_70, pitch: 70, gain: 0.329 },
		{ file: brush_kit_75, pitch: 75, gain: 0.359 },
	],
	click: [
		{ file: click_76, pitch: 76, gain: 0.498 },
		{ file: click_77, pitch: 77, gain: 0.5 },
	],
};
