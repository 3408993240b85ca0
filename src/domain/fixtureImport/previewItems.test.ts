import { createChange, createPreview, createRowError } from '@test/factories/fixtureImport';

import { createConfirmation, isTicked, listPreviewItems } from './previewItems';

test('orders the sections by how much they need a look', () => {
  const preview = createPreview({
    changes: [
      createChange({ kind: 'unchanged', isTicked: false }),
      createChange({ isTicked: false, doubt: 'not_a_game' }),
      createChange(),
      createChange({ kind: 'removed' }),
      createChange({ kind: 'changed' }),
    ],
    rowErrors: [createRowError(2)],
  });

  const sections = listPreviewItems(preview, false).flatMap((item) =>
    item.type === 'heading' ? [item.section] : [],
  );

  expect(sections).toEqual(['rowErrors', 'changed', 'removed', 'added', 'doubtful', 'unchanged']);
});

test('collapses unreadable rows after the third', () => {
  const preview = createPreview({ changes: [], rowErrors: [1, 2, 3, 4].map(createRowError) });

  const types = listPreviewItems(preview, false).map(({ type }) => type);

  expect(types).toEqual(['heading', 'rowError', 'rowError', 'rowError', 'moreRowErrors']);
});

test('an earlier tick does not apply to a game that is now unchanged', () => {
  const change = createChange({ kind: 'unchanged', isTicked: false });

  expect(isTicked(change, { [change.key]: true })).toBe(false);
});

test('a confirmation sends a removed game as its id alone', () => {
  const added = createChange();
  const removed = createChange({ kind: 'removed' });

  expect(createConfirmation(7, [added, removed])).toEqual({
    listVersion: 7,
    fixtures: [added.fixture],
    removedIds: [removed.fixture.id],
  });
});
