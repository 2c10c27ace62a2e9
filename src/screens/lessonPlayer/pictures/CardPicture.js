import { memo } from 'react';
import { useTimeline } from '../useTimeline';
import { CadencePicture, EquationPicture } from './ArithmeticPictures';
import { AddedGapPicture, ComparisonPicture, LanesPicture, WordsPicture } from './SyllablePictures';
import { CyclePicture, HandsPicture } from './TalaPictures';

const PICTURE_COMPONENTS = {
  addedGap: AddedGapPicture,
  cadence: CadencePicture,
  comparison: ComparisonPicture,
  cycle: CyclePicture,
  equation: EquationPicture,
  hands: HandsPicture,
  lanes: LanesPicture,
  words: WordsPicture,
};

/** Draws a card's `picture`, `width` points wide, from the engine's pulses for `lesson`. */
export const CardPicture = memo(function CardPicture({ lesson, picture, width }) {
  const { type, config, ...options } = picture;
  const timeline = useTimeline(lesson, config);
  const Picture = PICTURE_COMPONENTS[type];
  return <Picture lesson={lesson} timeline={timeline} width={width} {...options} />;
});
