import type {
  ImportChange,
  ImportConfirmation,
  ImportPreview,
  ImportRowError,
} from '@/types/fixtureImport';

/** The organiser's own ticks, by change key. Other changes keep the server's suggestion. */
export type Ticks = Record<string, boolean>;

export type PreviewSection =
  'rowErrors' | 'changed' | 'removed' | 'added' | 'doubtful' | 'unchanged';

type PreviewRow =
  | { type: 'change'; change: ImportChange }
  | { type: 'rowError'; rowError: ImportRowError }
  | { type: 'moreRowErrors'; count: number };

export type PreviewItem = { key: string } & (
  | { type: 'heading'; section: PreviewSection; count: number }
  | (PreviewRow & { isFirst: boolean; isLast: boolean })
);

const CHANGE_SECTIONS = ['changed', 'removed', 'added', 'doubtful', 'unchanged'] as const;
const COLLAPSED_ROW_ERROR_COUNT = 3;

export function isTicked(change: ImportChange, ticks: Ticks): boolean {
  return change.kind !== 'unchanged' && (ticks[change.key] ?? change.isTicked);
}

export function createConfirmation(
  listVersion: number,
  tickedChanges: ImportChange[],
): ImportConfirmation {
  return {
    listVersion,
    fixtures: tickedChanges.filter(({ kind }) => kind !== 'removed').map(({ fixture }) => fixture),
    removedIds: tickedChanges
      .filter(({ kind }) => kind === 'removed')
      .map(({ fixture }) => fixture.id),
  };
}

function getSection({ kind, isTicked: isSuggested }: ImportChange): PreviewSection {
  return kind === 'added' && !isSuggested ? 'doubtful' : kind;
}

function listSectionItems(
  section: PreviewSection,
  count: number,
  rows: PreviewRow[],
): PreviewItem[] {
  if (count === 0) return [];
  return [
    { type: 'heading', key: section, section, count },
    ...rows.map((row, index) => ({
      ...row,
      key: `${section}:${index}`,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/** Flattens a preview into headings and rows, with what most needs a look first. */
export function listPreviewItems(
  { changes, rowErrors }: ImportPreview,
  showsAllRowErrors: boolean,
): PreviewItem[] {
  const shownErrors = showsAllRowErrors ? rowErrors : rowErrors.slice(0, COLLAPSED_ROW_ERROR_COUNT);
  const errorRows: PreviewRow[] = shownErrors.map((rowError) => ({ type: 'rowError', rowError }));
  if (shownErrors.length < rowErrors.length) {
    errorRows.push({ type: 'moreRowErrors', count: rowErrors.length });
  }
  return [
    ...listSectionItems('rowErrors', rowErrors.length, errorRows),
    ...CHANGE_SECTIONS.flatMap((section) => {
      const rows = changes
        .filter((change) => getSection(change) === section)
        .map((change): PreviewRow => ({ type: 'change', change }));
      return listSectionItems(section, rows.length, rows);
    }),
  ];
}
