import {EMPTY_NOTE_CONTENT, type NoteContent} from '../../store/slices/drafts';
import {formatAreas} from './bodyAreas';
import {buildFigureParts, listPartAreas} from './figureParts';
import {appendPhrase, describeLocalEdits, mergeVersions} from './noteContent';

const buildContent = (fields: Partial<NoteContent>) => ({
  ...EMPTY_NOTE_CONTENT,
  ...fields,
});

test.each([
  ['', 'Tight '],
  ['Tender ', 'Tender. Tight '],
  ['Tender,', 'Tender, Tight '],
  ['Tender\n', 'Tender\nTight '],
])('a phrase after %j gives %j', (text, expectedText) => {
  expect(appendPhrase(text, 'Tight')).toBe(expectedText);
});

test.each([
  ['Ache', 'Ache', 'Ache at night', 'Ache at night'],
  ['Ache', 'Sharp pain', 'Ache', 'Sharp pain'],
  ['Ache', 'Ache on stairs', 'Ache at night', 'Ache at night\nAche on stairs'],
  ['Ache', '', 'Ache at night', 'Ache at night'],
  ['', 'Ache at night', 'Ache', 'Ache at night'],
])(
  'from %j, local %j and remote %j merge to %j',
  (base, local, remote, expectedText) => {
    const merged = mergeVersions({
      base: buildContent({plan: base}),
      local: buildContent({plan: local}),
      remote: buildContent({plan: remote}),
    });

    expect(merged.plan).toBe(expectedText);
  },
);

test('an addendum holds only the local edits that the signed note lacks', () => {
  const text = describeLocalEdits({
    base: buildContent({subjective: 'Ache'}),
    local: buildContent({
      subjective: 'Ache',
      objective: 'Tight',
      plan: 'Rest',
      painScore: 0,
    }),
    remote: buildContent({subjective: 'Sharp pain', objective: 'Tight'}),
  });

  expect(text).toBe('Plan: Rest\nPain score: 0 out of 10');
});

test.each([
  ['front', 'deltoids', 'left', ['right_shoulder']],
  ['back', 'deltoids', 'left', ['left_shoulder']],
  ['front', 'neck', undefined, ['left_neck', 'right_neck']],
  ['front', 'obliques', 'right', ['abdomen']],
  ['back', 'head', undefined, ['scalp']],
] as const)(
  'in the %s view, %s on the viewer’s %s is %j',
  (view, slug, viewerSide, expectedAreas) => {
    expect(listPartAreas(view, slug, viewerSide)).toEqual(expectedAreas);
  },
);

test.each([
  ['front', 'left'],
  ['back', 'right'],
] as const)(
  'the %s view draws the right shoulder on the viewer’s %s',
  (view, expectedSide) => {
    const parts = buildFigureParts(view, ['right_shoulder'], {
      selected: 'teal',
      unselected: 'grey',
    });

    expect(parts.filter(part => part.styles?.fill === 'teal')).toMatchObject([
      {slug: 'deltoids', side: expectedSide},
    ]);
  },
);

test('both sides of a region share one label', () => {
  expect(
    formatAreas(['scalp', 'left_hip', 'right_upper_arm', 'right_hip']),
  ).toBe('Right upper arm, Hip (both), Scalp');
});
