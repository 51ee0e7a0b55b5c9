import { useStore } from 'zustand';
import { exportName } from '@application/export/export-file';
import type { ExporterState } from '@application/export/exporter';
import { planExport, type ExportPlan } from '@domain/export/export-plan';
import type { Song } from '@domain/song/song';
import { useServices } from './use-services';
import { useSetting } from './use-settings';

export function useExporter<T>(select: (state: ExporterState) => T): T {
	return useStore(useServices().exporter.store, select);
}

/** What Export would hand over now. */
export function useExportPlan(song: Song): { plan: ExportPlan; fileName: string } {
	const choices = useExporter((state) => state.choices);
	const format = useSetting('exportFormat');
	const plan = planExport(song, format, choices);
	return { plan, fileName: exportName(plan) };
}
