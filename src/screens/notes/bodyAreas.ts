import {t} from 'i18next';
import type {BodyArea} from '../../api/generated';

export const SIDES = ['left', 'right'] as const;
export const SIDED_REGIONS = [
  'jaw',
  'neck',
  'upper_trapezius',
  'shoulder',
  'chest',
  'upper_arm',
  'elbow',
  'forearm',
  'wrist_and_hand',
  'upper_back',
  'lower_back',
  'glutes',
  'hip',
  'hamstrings',
  'quadriceps',
  'inner_thigh',
  'knee',
  'calf',
  'shin',
  'ankle',
  'foot',
] as const;
export const UNSIDED_REGIONS = [
  'scalp',
  'face',
  'abdomen',
  'sacrum',
  'full_body',
] as const;

/** Always the client's own side. */
export type Side = (typeof SIDES)[number];
export type SidedRegion = (typeof SIDED_REGIONS)[number];
export type Region = SidedRegion | (typeof UNSIDED_REGIONS)[number];

interface AreaGroup {
  label: string;
  areas: BodyArea[];
}

function isSidedRegion(region: Region): region is SidedRegion {
  return SIDED_REGIONS.some(sidedRegion => sidedRegion === region);
}

/** The areas of `region` on `side`, or on both sides without one. */
export function listRegionAreas(region: Region, side?: Side): BodyArea[] {
  if (!isSidedRegion(region)) {
    return [region];
  }
  return side ? [`${side}_${region}`] : [`left_${region}`, `right_${region}`];
}

export function formatRegion(region: Region, side?: Side): string {
  const name = t(`notes.body.regions.${region}`);
  return side
    ? t('notes.body.oneSide', {
        side: t(`notes.body.sides.${side}`),
        region: name.toLowerCase(),
      })
    : name;
}

/** One group for each selected region, from head to foot. */
export function groupAreas(selectedAreas: BodyArea[]): AreaGroup[] {
  return [...SIDED_REGIONS, ...UNSIDED_REGIONS].flatMap(region => {
    const areas = listRegionAreas(region).filter(area =>
      selectedAreas.includes(area),
    );
    if (areas.length === 0) {
      return [];
    }
    const label =
      areas.length > 1
        ? t('notes.body.bothSides', {region: formatRegion(region)})
        : formatRegion(
            region,
            SIDES.find(side => areas[0].startsWith(side)),
          );
    return [{label, areas}];
  });
}

export function formatAreas(areas: BodyArea[]): string {
  return groupAreas(areas)
    .map(group => group.label)
    .join(', ');
}

export function mergeAreas(first: BodyArea[], second: BodyArea[]): BodyArea[] {
  return [...new Set([...first, ...second])];
}

/** Removes `areas` if all of them are selected, and otherwise adds them. */
export function toggleAreas(
  selectedAreas: BodyArea[],
  areas: BodyArea[],
): BodyArea[] {
  return areas.every(area => selectedAreas.includes(area))
    ? selectedAreas.filter(area => !areas.includes(area))
    : mergeAreas(selectedAreas, areas);
}
