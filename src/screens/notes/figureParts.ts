/** Translates between body areas and the parts of react-native-body-highlighter's figure. */
import type {ExtendedBodyPart, Slug} from 'react-native-body-highlighter';
import type {BodyArea} from '../../api/generated';
import {listRegionAreas, SIDES, type Region, type Side} from './bodyAreas';

type FigureView = 'front' | 'back';

const REGIONS_BY_SLUG: Record<Slug, Region> = {
  abs: 'abdomen',
  adductors: 'inner_thigh',
  ankles: 'ankle',
  biceps: 'upper_arm',
  calves: 'calf',
  chest: 'chest',
  deltoids: 'shoulder',
  feet: 'foot',
  forearm: 'forearm',
  gluteal: 'glutes',
  hair: 'scalp',
  hamstring: 'hamstrings',
  hands: 'wrist_and_hand',
  head: 'face',
  knees: 'knee',
  'lower-back': 'lower_back',
  neck: 'neck',
  obliques: 'abdomen',
  quadriceps: 'quadriceps',
  tibialis: 'shin',
  trapezius: 'upper_trapezius',
  triceps: 'upper_arm',
  'upper-back': 'upper_back',
};
const OPPOSITE_SIDES = {left: 'right', right: 'left'} as const;

/** `viewerSide` is the side of the screen, which in the front view is opposite to the client's. */
export function listPartAreas(
  view: FigureView,
  slug: Slug,
  viewerSide?: Side,
): BodyArea[] {
  const region =
    view === 'back' && slug === 'head' ? 'scalp' : REGIONS_BY_SLUG[slug];
  const clientSide =
    viewerSide && view === 'front' ? OPPOSITE_SIDES[viewerSide] : viewerSide;
  return listRegionAreas(region, clientSide);
}

export function buildFigureParts(
  view: FigureView,
  selectedAreas: BodyArea[],
  fills: {selected: string; unselected: string},
): ExtendedBodyPart[] {
  return (Object.keys(REGIONS_BY_SLUG) as Slug[]).map(slug => {
    const selectedSides = SIDES.filter(side =>
      listPartAreas(view, slug, side).some(area =>
        selectedAreas.includes(area),
      ),
    );
    return {
      slug,
      side: selectedSides.length === 1 ? selectedSides[0] : undefined,
      styles: {
        fill: selectedSides.length > 0 ? fills.selected : fills.unselected,
      },
    };
  });
}
